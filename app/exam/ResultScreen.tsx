import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ScreenProps } from '@/app/routes';
import { TopicBars } from '@/components/exam/TopicBars';
import { AnswerList } from '@/components/question/AnswerList';
import { Button } from '@/components/ui/Button';
import { LeadCard } from '@/components/ui/LeadCard';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TapGuard } from '@/components/ui/TapGuard';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { catalog } from '@/services/catalog';
import { startPractice } from '@/stores/starters';
import { markExam, missedIds, scorePercent, topicScores } from '@/study/examResult';
import { counted, durationText } from '@/study/wording';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { attempt } = route.params;
  const answers = markExam(route.params, catalog);
  const missed = missedIds(answers, catalog);
  const duration = durationText(attempt.usedMs);
  return (
    <Screen header={<TopBar title="Result" />}>
      <TapGuard style={styles.content}>
        <LeadCard
          label="Mock exam"
          figure={
            <Text testID="exam-score">{`${attempt.score} of ${answers.length} · ${scorePercent(attempt)}%`}</Text>
          }
          bar={{ label: 'Score', value: attempt.score ?? 0, total: answers.length }}
          note={
            attempt.status === 'expired'
              ? `Time ran out after ${duration}. Unanswered questions count as wrong.`
              : `Submitted after ${duration}.`
          }
        >
          {missed.length > 0 && (
            <Button
              kind="bright"
              label={`Practise ${counted(missed.length, 'missed question')}`}
              onPress={() =>
                startPractice('Missed in the exam', () => missed) && navigation.navigate('Session')
              }
            />
          )}
        </LeadCard>
        <SectionTitle>By topic</SectionTitle>
        <TopicBars scores={topicScores(answers, catalog)} />
        <SectionTitle>Questions</SectionTitle>
        <AnswerList answers={answers} />
      </TapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.row },
});
