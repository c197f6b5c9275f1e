import assert from 'node:assert/strict';

import { height, levelOrder, numbersAre, type Proof, range, size, values } from '@/content/kit';
import { avlOf, sparsestAvl, tallestAvlHeight } from '@/content/reference/avl';
import { bstOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/inserts (\d+) keys/);
  const tallest = tallestAvlHeight(count);

  // The bound can be reached: level order builds the sparsest tree without a rotation.
  const sparsest = sparsestAvl(tallest);
  const nastyOrder = [...values(levelOrder(sparsest)), ...range(size(sparsest) + 1, count)];
  assert.equal(height(avlOf(nastyOrder)), tallest);

  assert.deepEqual(explanation.binary(0), bstOf(range(1, 5)));
  assert.deepEqual(explanation.binary(1), avlOf(range(1, 5)));
  return numbersAre(tallest + 1);
};
