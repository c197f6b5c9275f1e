import assert from 'node:assert/strict';

import {
  claims,
  height,
  inorder,
  parentIn,
  preorder,
  type Proof,
  same,
  type TreeNode,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const before = stem.binary();
  const after = stem.run<TreeNode>(stem.inline[0], { root: stem.binary() });
  assert.deepEqual([explanation.binary(0), explanation.binary(1)], [before, after]);

  const keeps = (measure: (root: TreeNode) => unknown): boolean =>
    same(measure(before), measure(after));
  return claims({
    inorder: keeps((root) => values(inorder(root))),
    preorder: keeps((root) => values(preorder(root))),
    'parent of node 5': keeps((root) => parentIn(root, 5).val),
    height: keeps(height),
  });
};
