import assert from 'node:assert/strict';

import { inorder, numbersAre, printedBy, type Proof, shapesUpTo, values } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  for (const root of [null, ...shapesUpTo(5)]) {
    assert.deepEqual(printedBy(explanation.code[0], { root }), values(inorder(root)));
  }
  const root = stem.binary();
  const printed = printedBy<number>(stem.code[0], { root });
  assert.notDeepEqual(printed, values(inorder(root)));
  assert.deepEqual(printed, [...values(inorder(root.left)), root.val]);
  return numbersAre(...printed);
};
