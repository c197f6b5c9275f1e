import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { space } from '@/constants/theme';
import type { TopicScore } from '@/study/examResult';
import { TOPIC_NAMES } from '@/study/wording';

export function TopicBars({ scores }: { scores: TopicScore[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {scores.map(({ topic, right, asked }) => (
        <View key={topic} testID={`topic-score-${topic}`} style={styles.topic}>
          <View style={styles.words}>
            <AppText variant="rowTitle">{TOPIC_NAMES[topic]}</AppText>
            <AppText variant="note" color="secondary">{`${right} of ${asked}`}</AppText>
          </View>
          <ProgressBar label={TOPIC_NAMES[topic]} value={right} total={asked} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  topic: { gap: space.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
