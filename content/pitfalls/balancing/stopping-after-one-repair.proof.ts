import assert from 'node:assert/strict';

import { numbersAre, type Passage, pathTo, type Proof, type TreeNode } from '@/content/kit';
import { isAvl, isUnbalanced, rebalance, unbalancedKeys } from '@/content/reference/avl';
import { bstInsert } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const parentKey = stem.number(/left child of (\d+)/);
  assert.ok(isAvl(bstInsert(stem.binary(), parentKey - 1)), 'AVL before the deletion');

  const repairWith = (passage: Passage): TreeNode => {
    const root = stem.binary();
    passage.run('repair(path)', {
      path: pathTo(root, parentKey).reverse(),
      isUnbalanced,
      // Overwriting the old top keeps its parent's link valid.
      rebalance: (top: TreeNode): TreeNode => Object.assign(top, rebalance(top)),
    });
    return root;
  };
  const [broken, fixed] = [stem, explanation].map(repairWith);
  assert.ok(!isAvl(broken) && isAvl(fixed));
  assert.deepEqual([explanation.binary(0), explanation.binary(1)], [broken, fixed]);
  return numbersAre(...unbalancedKeys(broken));
};
