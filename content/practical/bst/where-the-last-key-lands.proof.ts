import assert from 'node:assert/strict';

import { numbersIn, placeOf, type Proof } from '@/content/kit';
import { bstOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = bstOf(numbersIn(stem.match(/The keys (.+) are inserted/)));
  const key = stem.number(/Where does (\d+)/);
  assert.deepEqual(explanation.binary(), root);
  return placeOf(root, key);
};
