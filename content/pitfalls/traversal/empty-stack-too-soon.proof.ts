import assert from 'node:assert/strict';

import { inorder, numbersAre, type Proof, shapesUpTo, values } from '@/content/kit';
import { printedBy } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  for (const root of [null, ...shapesUpTo(5)]) {
    assert.deepEqual(printedBy(explanation.code[0], { root }), values(inorder(root)));
  }
  const root = stem.binary();
  const printed = printedBy<number>(stem.code[0], { root });
  assert.deepEqual(printed, [...values(inorder(root.left)), root.val]);
  return numbersAre(...printed);
};
