import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, range, shapes } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/shapes have (\d+) nodes/);
  const shapeCounts = (first: number, last: number): number[] =>
    range(first, last).map((nodes) => shapes(nodes).length);

  // The kit lists no shape for the empty tree, so the first figure is left out.
  assert.deepEqual(numbersIn(stem.match(/there are (.+) shapes\./)).slice(1), shapeCounts(1, 3));
  assert.deepEqual(
    numbersIn(explanation.match(/goes on to (.+):/)),
    shapeCounts(count + 1, count + 3),
  );
  return numbersAre(shapes(count).length);
};
