import assert from 'node:assert/strict';

import { bstOf, height, levels, numbersAre, type Proof, range, size, values } from '@/content/kit';
import { avlOf, sparsestAvl, tallestAvlHeight } from '@/content/reference/avl';

export const proof: Proof = ({ stem, explanation }) => {
  const count = Number(stem.match(/inserts (\d+) keys/));
  const tallest = tallestAvlHeight(count);

  // The bound can be reached: level order builds the sparsest tree without a rotation.
  const sparsest = sparsestAvl(tallest);
  const nastyOrder = [...values(levels(sparsest).flat()), ...range(size(sparsest) + 1, count)];
  assert.equal(height(avlOf(nastyOrder)), tallest);

  assert.deepEqual(explanation.binary(0), bstOf(range(1, 5)));
  assert.deepEqual(explanation.binary(1), avlOf(range(1, 5)));
  return numbersAre(tallest + 1);
};
