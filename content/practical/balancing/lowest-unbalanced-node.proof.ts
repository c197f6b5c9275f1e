import assert from 'node:assert/strict';

import {
  find,
  height,
  numbersAre,
  numbersIn,
  pathTo,
  type Proof,
  type TreeNode,
  values,
} from '@/content/kit';
import { balance, isAvl } from '@/content/reference/avl';
import { bstInsert } from '@/content/reference/bst';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  assert.ok(isAvl(stem.binary()));
  const key = stem.number(/You add (\d+)/);
  const grown = bstInsert(stem.binary(), key);
  assert.deepEqual(explanation.binary(), grown);
  for (const { keys, note } of nodesOf(explanation.drawn[0])) {
    if (note) assert.deepEqual(numbersIn(note), [balance(find(grown, Number(keys[0])))]);
  }

  const isUnbalanced = stem.run<(candidate: TreeNode) => boolean>('isUnbalanced', { height });
  const [first] = values(pathTo(grown, key).reverse().filter(isUnbalanced));
  return numbersAre(first);
};
