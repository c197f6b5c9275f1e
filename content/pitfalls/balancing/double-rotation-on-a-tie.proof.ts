import assert from 'node:assert/strict';

import {
  copy,
  numbersAre,
  type Passage,
  type Proof,
  shapesUpTo,
  type TreeNode,
} from '@/content/kit';
import { balance, isAvl, rotateLeft, rotateRight, unbalancedKeys } from '@/content/reference/avl';

function repairWith(passage: Passage, root: TreeNode): TreeNode {
  return passage.run('fixLeft(root)', { root: copy(root), balance, rotateLeft, rotateRight });
}

export const proof: Proof = ({ stem, explanation }) => {
  const needsRepair = (top: TreeNode): boolean =>
    balance(top) === 2 && isAvl(top.left) && isAvl(top.right);
  const root = stem.binary();
  assert.ok(needsRepair(root));
  for (const shape of shapesUpTo(7).filter(needsRepair)) {
    assert.ok(isAvl(repairWith(explanation, shape)));
  }

  const broken = repairWith(stem, root);
  assert.ok(!isAvl(broken));
  assert.deepEqual(explanation.binary(0), broken);
  assert.deepEqual(explanation.binary(1), repairWith(explanation, root));
  return numbersAre(broken.val, ...unbalancedKeys(broken));
};
