import assert from 'node:assert/strict';

import { numbersAre, numbersIn, printedBy, type Proof } from '@/content/kit';
import { bstOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = bstOf(numbersIn(stem.match(/The keys (.+) are inserted/)));
  assert.deepEqual(explanation.binary(), root);
  return numbersAre(...printedBy<number>(stem.code[0], { root }, stem.inline[0]));
};
