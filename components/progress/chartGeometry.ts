import type { DayAccuracy } from '@/stores/history';

import type { Point } from './SkiaDrawing';

const CHART_MARGIN = 8;

export function chartY(percent: number, height: number): number {
  return CHART_MARGIN + ((100 - percent) / 100) * (height - 2 * CHART_MARGIN);
}

/** A dot for each day with reviews, joined only to its neighbours: a day off is a gap. */
export function plotAccuracy(
  days: readonly DayAccuracy[],
  width: number,
  height: number,
): { points: Point[]; segments: [Point, Point][] } {
  const step = (width - 2 * CHART_MARGIN) / (days.length - 1);
  const slots = days.map(({ percent }, index) =>
    percent === null ? null : { x: CHART_MARGIN + index * step, y: chartY(percent, height) },
  );
  return {
    points: slots.filter((point) => point !== null),
    segments: slots.flatMap((point, index): [Point, Point][] => {
      const next = slots[index + 1];
      return point && next ? [[point, next]] : [];
    }),
  };
}
