import assert from 'node:assert/strict';

import { levelOrder, node, numbersAre, type Proof, values } from '@/content/kit';
import { avlInsert, isAvl, rotateLeft } from '@/content/reference/avl';
import { bstInsert } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assert.ok(isAvl(root));
  const key = stem.number(/You insert (\d+)/);
  const grown = bstInsert(root, key);
  const repaired = avlInsert(root, key);
  assert.deepEqual(explanation.binary(0), grown);
  assert.deepEqual(explanation.binary(1), node(grown.val, rotateLeft(grown.left!), grown.right));
  assert.deepEqual(explanation.binary(2), repaired);
  return numbersAre(...values(levelOrder(repaired)));
};
