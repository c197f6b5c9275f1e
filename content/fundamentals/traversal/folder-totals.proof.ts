import assert from 'node:assert/strict';

import {
  claims,
  inorder,
  postorder,
  preorder,
  type Proof,
  same,
  sum,
  type TreeNode,
  values,
} from '@/content/kit';
import { levelOrder } from '@/content/reference/traversal';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const update = stem.run<(folder: TreeNode) => void>('update');
  const trueTotals = preorder(stem.binary()).map((folder) => sum(values(preorder(folder))));
  assert.deepEqual(
    nodesOf(explanation.drawn[0]).map(({ note }) => Number(note)),
    trueTotals,
  );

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
