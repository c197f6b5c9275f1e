import assert from 'node:assert/strict';

import { height, numbersAre, type Proof, range, size } from '@/content/kit';
import { blackCounts, isRedBlack, toColoured } from '@/content/reference/red-black';

interface Extremes {
  smallestSize: number;
  longestPath: number;
}

/** Tries each legal choice for the top of a subtree whose paths need `blacks` black nodes. */
function extremes(blacks: number, mayBeRed: boolean): Extremes {
  const above = ({ smallestSize, longestPath }: Extremes): Extremes => ({
    smallestSize: 1 + 2 * smallestSize,
    longestPath: 1 + longestPath,
  });
  const choices = [
    blacks === 0 ? { smallestSize: 0, longestPath: 0 } : above(extremes(blacks - 1, true)),
    ...(mayBeRed ? [above(extremes(blacks, false))] : []),
  ];
  return {
    smallestSize: Math.min(...choices.map(({ smallestSize }) => smallestSize)),
    longestPath: Math.max(...choices.map(({ longestPath }) => longestPath)),
  };
}

export const proof: Proof = ({ stem, explanation }) => {
  for (const each of range(1, 8)) {
    const bounds = extremes(each, false);
    assert.deepEqual(bounds, { smallestSize: 2 ** each - 1, longestPath: 2 * each });
  }

  const blacks = stem.number(/exactly (\d+) black/);
  const { smallestSize, longestPath } = extremes(blacks, false);
  const [smallest, tallest] = explanation.drawn.map(toColoured);
  for (const drawn of [smallest, tallest]) {
    assert.ok(isRedBlack(drawn) && blackCounts(drawn)[0] === blacks);
  }
  assert.deepEqual([size(smallest), height(tallest) + 1], [smallestSize, longestPath]);
  return numbersAre(smallestSize, longestPath);
};
