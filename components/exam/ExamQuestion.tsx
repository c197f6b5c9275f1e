import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuestionView } from '@/components/question/QuestionView';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { questionById } from '@/services/bank';
import { amendAnswer } from '@/stores/exam';
import type { ExamAnswer } from '@/study/exam';

interface Props {
  answer: ExamAnswer;
  upcomingId: string;
  heading: string;
  shuffleSeed: string;
}

export function ExamQuestion({ answer, upcomingId, heading, shuffleSeed }: Props): ReactElement {
  const { colors } = useTheme();
  const { questionId, chosenIndex, flagged } = answer;
  const question = questionById(questionId);
  const flagInk = flagged ? 'flagged' : 'secondary';
  return (
    <>
      <View style={styles.head}>
        <AppText variant="rowTitle" color="secondary" role="heading">
          {heading}
        </AppText>
        <Touchable
          label={flagged ? 'Flagged for later. Remove flag' : 'Flag for later'}
          onPress={() => amendAnswer(questionId, { flagged: !flagged })}
          style={[styles.flag, { backgroundColor: flagged ? colors.flaggedTint : colors.card }]}
        >
          <Icon name={flagged ? 'flag' : 'flag-outline'} color={flagInk} size={16} />
          <AppText variant="eyebrow" color={flagInk}>
            {flagged ? 'Flagged' : 'Flag for later'}
          </AppText>
        </Touchable>
      </View>
      {question && (
        <QuestionView
          question={question}
          upcoming={questionById(upcomingId)}
          shuffleSeed={shuffleSeed}
          chosenIndex={chosenIndex}
          onChoose={(index) => amendAnswer(questionId, { chosenIndex: index })}
        />
      )}
      {chosenIndex !== null && (
        <Button
          kind="quiet"
          label="Clear choice"
          onPress={() => amendAnswer(questionId, { chosenIndex: null })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
});
