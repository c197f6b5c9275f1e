import assert from 'node:assert/strict';

import { children, find, numbersAre, type Proof, values } from '@/content/kit';
import { avlInsert, isAvl } from '@/content/reference/avl';
import { bstInsert } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assert.ok(isAvl(root));
  const key = stem.number(/You insert (\d+)/);
  const repaired = avlInsert(root, key);
  assert.deepEqual(explanation.binary(0), bstInsert(root, key));
  assert.deepEqual(explanation.binary(1), repaired);
  return numbersAre(...values(children(find(repaired, stem.number(/does node (\d+)/)))));
};
