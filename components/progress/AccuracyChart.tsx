import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ReadFailure } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useRead } from '@/hooks/useRead';
import { useTheme } from '@/hooks/useTheme';
import { CHART_DAYS, type DayAccuracy, readDailyAccuracy } from '@/stores/history';
import { addDays, type DayKey } from '@/study/localDay';
import { dateText } from '@/study/wording';

import { Backdrop } from './Backdrop';
import { chartY, plotAccuracy } from './chartGeometry';

const HEIGHT = 140;
const AXIS_WIDTH = 34;
const GRID_PERCENTS = [100, 50, 0];

function spoken(days: readonly DayAccuracy[]): string {
  const studied = days.flatMap(({ day, percent }) =>
    percent === null ? [] : [`${dateText(day, 'd MMMM')}, ${percent} percent`],
  );
  return `Daily accuracy: ${studied.reverse().join('; ') || 'no reviews'}`;
}

export function AccuracyChart({
  today,
  reviewCount,
}: {
  today: DayKey;
  reviewCount: number;
}): ReactElement {
  const { colors, contentWidth, textScale } = useTheme();
  const read = useCallback(() => readDailyAccuracy(today), [today]);
  const { value, failed, reread } = useRead(read, reviewCount);
  if (failed) return <ReadFailure subject="your recent reviews" onRetry={reread} />;

  const days = value ?? [];
  const width = contentWidth - 2 * space.lg - AXIS_WIDTH * textScale;
  const { points, segments } = plotAccuracy(days, width, HEIGHT);
  const grid = GRID_PERCENTS.map((percent) => chartY(percent, HEIGHT)).map((y) => ({
    p1: { x: 0, y },
    p2: { x: width, y },
    color: colors.hairline,
    strokeWidth: 1,
  }));
  return (
    <Card>
      <View
        testID="accuracy-chart"
        accessible
        role="img"
        aria-label={spoken(days)}
        style={styles.chart}
      >
        <View style={styles.axis}>
          {GRID_PERCENTS.map((percent) => (
            <AppText key={percent} variant="tiny" color="secondary">{`${percent}%`}</AppText>
          ))}
        </View>
        <View style={{ width }}>
          <Backdrop
            width={width}
            height={HEIGHT}
            lines={[
              ...grid,
              ...segments.map(([p1, p2]) => ({ p1, p2, color: colors.main, strokeWidth: 2 })),
            ]}
            dots={points.map(({ x, y }) => ({ cx: x, cy: y, r: 3.5, color: colors.main }))}
          />
          <View style={styles.dates}>
            <AppText variant="tiny" color="secondary">
              {dateText(addDays(today, 1 - CHART_DAYS))}
            </AppText>
            <AppText variant="tiny" color="secondary">
              {dateText(today)}
            </AppText>
          </View>
        </View>
      </View>
      {value && points.length === 0 && (
        <AppText variant="small" color="secondary">
          {`No reviews in the last ${CHART_DAYS} days. Answer a question to start the line.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  axis: { flex: 1, height: HEIGHT, justifyContent: 'space-between' },
  dates: { marginTop: HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
});
