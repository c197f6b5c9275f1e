import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { examState } from '@/stores/exam';
import { remainingMs } from '@/study/exam';
import { MINUTE_MS } from '@/study/units';
import { countdownText, waitInWords } from '@/study/wording';

const RUNNING_LOW_MS = 5 * MINUTE_MS;

/** Its spoken label moves by the minute and is never announced, so that it does not chatter. */
export function ExamTimer(): ReactElement {
  const { colors, isLargeText } = useTheme();
  const leftMs = useStore(examState, ({ clocked }) => (clocked ? remainingMs(clocked) : 0));
  const isLow = leftMs <= RUNNING_LOW_MS;
  const color = isLow ? 'flagged' : 'text';
  return (
    <View
      accessible
      role="timer"
      aria-label={`${isLow ? 'Time is running low. ' : ''}${waitInWords(leftMs)} left`}
      style={[styles.timer, { backgroundColor: isLow ? colors.flaggedTint : colors.card }]}
    >
      {(isLow || !isLargeText) && (
        <Icon name={isLow ? 'warning' : 'time-outline'} color={color} size={18} />
      )}
      <AppText
        testID="exam-timer"
        variant="section"
        color={color}
        mostScale={1.4}
        style={styles.digits}
      >
        {countdownText(leftMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.row,
    borderRadius: radius.round,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
