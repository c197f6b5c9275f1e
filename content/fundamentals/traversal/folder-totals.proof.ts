import assert from 'node:assert/strict';

import {
  claims,
  inorder,
  levelOrder,
  notesIn,
  postorder,
  preorder,
  type Proof,
  same,
  sumOf,
  type TreeNode,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const update = stem.run<(folder: TreeNode) => void>('update');
  const trueTotals = preorder(stem.binary()).map(sumOf);
  assert.deepEqual(notesIn(explanation.drawn[0]), trueTotals.map(String));

  const getsEveryTotal = (order: (root: TreeNode) => TreeNode[]): boolean => {
    const root = stem.binary();
    const folders = preorder(root).map((folder) => Object.assign(folder, { total: 0 }));
    order(root).forEach(update);
    return same(
      folders.map(({ total }) => total),
      trueTotals,
    );
  };
  return claims({
    Preorder: getsEveryTotal(preorder),
    Inorder: getsEveryTotal(inorder),
    Postorder: getsEveryTotal(postorder),
    'Level order': getsEveryTotal(levelOrder),
  });
};
