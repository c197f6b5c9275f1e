import assert from 'node:assert/strict';

import type { Judge } from './proof';

const GROWTH: Record<string, (n: number) => number> = {
  '1': () => 1,
  'log n': Math.log2,
  'log² n': (n) => Math.log2(n) ** 2,
  n: (n) => n,
  'n log n': (n) => n * Math.log2(n),
  'n²': (n) => n ** 2,
  '2ⁿ': (n) => 2 ** n,
};
const USUAL_SIZES = [31, 63, 127, 255];
/** Below the factor of 1.6 by which log n grows over the usual sizes. */
const MOST_DRIFT = 1.25;

/** The right option names, as Θ(…) and in this order, how each step count grows with n. */
export function growthsAre(
  stepCounts: readonly ((n: number) => number)[],
  sizes: readonly number[] = USUAL_SIZES,
): Judge {
  const measured = stepCounts.map((stepsAt) => sizes.map((n) => stepsAt(n)));
  return (option) => {
    const named = [...option.matchAll(/Θ\((.+?)\)/g)].map(([, name]) => GROWTH[name]);
    assert.equal(named.length, measured.length, `the number of growths in "${option}"`);
    return measured.every((steps, which) => {
      const ratios = sizes.map((n, index) => steps[index] / named[which](n));
      return Math.max(...ratios) / Math.min(...ratios) < MOST_DRIFT;
    });
  };
}
