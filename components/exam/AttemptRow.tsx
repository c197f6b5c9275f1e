import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { radius, space } from '@/constants/theme';
import { defer, useModule } from '@/hooks/useModule';
import { useTheme } from '@/hooks/useTheme';
import { deviceZone } from '@/services/clock';
import { readExam } from '@/stores/history';
import { showReadFailure } from '@/stores/toast';
import type { ExamAttempt } from '@/study/exam';
import { scorePercent } from '@/study/examResult';
import { dateTimeText, durationText } from '@/study/wording';

/** Gestures bring Reanimated, which is larger than the rest of the app. */
const swipe = defer(() => import('./SwipeRow'));

interface Props {
  attempt: ExamAttempt;
  onDelete: (attempt: ExamAttempt) => void;
}

export function AttemptRow({ attempt, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const SwipeRow = useModule(swipe).module?.SwipeRow;
  // A mouse drag ends in a click, which must not open the result.
  const isDragging = useRef(false);
  const date = dateTimeText(Date.parse(attempt.startedAt), deviceZone());
  const hasExpired = attempt.status === 'expired';
  const open = (): void => {
    if (isDragging.current) return;
    readExam(attempt).then((exam) => navigation.navigate('Result', exam), showReadFailure);
  };
  const row = (
    <View testID={`attempt-${attempt.id}`} style={[styles.row, { backgroundColor: colors.card }]}>
      <Row
        icon={hasExpired ? 'time-outline' : 'document-text-outline'}
        tone={hasExpired ? 'flagged' : 'main'}
        title={`${scorePercent(attempt)}% in ${durationText(attempt.usedMs)}${hasExpired ? ', expired' : ''}`}
        subtitle={date}
        onPress={open}
        style={styles.opener}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete the exam of ${date}`}
        onPress={() => onDelete(attempt)}
      />
    </View>
  );
  if (!SwipeRow) return row;
  return (
    <SwipeRow
      onDragChange={(dragging) => {
        isDragging.current = dragging;
      }}
      onSwiped={() => onDelete(attempt)}
    >
      {row}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.row,
  },
  opener: { flex: 1, paddingRight: 0, boxShadow: 'none' },
});
