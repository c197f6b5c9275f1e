import assert from 'node:assert/strict';

import { find, numbersAre, type Proof } from '@/content/kit';
import { bstRemove } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const after = bstRemove(stem.binary(), stem.number(/Delete (\d+)/));
  assert(after);
  assert.deepEqual(explanation.binary(), after);
  const { left } = find(after, stem.number(/left child of (\d+)/));
  return left ? numbersAre(after.val, left.val) : numbersAre(after.val);
};
