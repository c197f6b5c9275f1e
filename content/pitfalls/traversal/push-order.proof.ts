import assert from 'node:assert/strict';

import { preorder, printedBy, type Proof, shapesUpTo, values, wordsAre } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  for (const root of shapesUpTo(5)) {
    assert.deepEqual(printedBy(explanation.code[0], { root }), values(preorder(root)));
  }
  const root = stem.binary<string>();
  const printed = printedBy(stem.code[0], { root });
  assert.notDeepEqual(printed, values(preorder(root)));
  return wordsAre(...printed);
};
