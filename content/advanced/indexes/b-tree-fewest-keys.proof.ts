import assert from 'node:assert/strict';

import { labelsIn, numbersAre, numbersIn, type Proof, range } from '@/content/kit';

/** Tries every allowed key count for the top node, with the emptiest subtrees under it. */
function fewestKeys(height: number, topCounts: number[], otherCounts: number[]): number {
  const perChild = height === 0 ? 0 : fewestKeys(height - 1, otherCounts, otherCounts);
  return Math.min(...topCounts.map((keys) => keys + (keys + 1) * perChild));
}

export const proof: Proof = ({ stem, explanation }) => {
  const [rootCounts, otherCounts] = [/root holds (\d+ to \d+)/, /node holds (\d+ to \d+)/].map(
    (pattern) => {
      const [fewest, most] = numbersIn(stem.match(pattern));
      return range(fewest, most);
    },
  );
  const degree = stem.number(/minimum degree (\d+)/);
  for (const height of range(0, 6)) {
    assert.equal(fewestKeys(height, rootCounts, otherCounts), 2 * degree ** height - 1);
  }

  const fewest = fewestKeys(stem.number(/height is (\d+)/), rootCounts, otherCounts);
  assert.equal(labelsIn(explanation.drawn[0]).length, fewest);
  return numbersAre(fewest);
};
