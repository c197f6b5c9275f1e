import assert from 'node:assert/strict';

import {
  inorder,
  isLeaf,
  postorder,
  preorder,
  type Proof,
  shapesUpTo,
  type TreeNode,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const example = explanation.binary<string>();
  assert.deepEqual(
    explanation.inline,
    [preorder, inorder, postorder].map((order) => values(order(example)).join(' ')),
  );

  const names = stem.match(/in the order ([A-Z, ]+)\./).split(', ');
  const outcomes = new Set(
    shapesUpTo(7).flatMap((root) => {
      const leaves = preorder(root).filter(isLeaf);
      if (leaves.length !== names.length) return [];
      const named = (nodes: TreeNode[]): string =>
        nodes
          .filter(isLeaf)
          .map((leaf) => names[leaves.indexOf(leaf)])
          .join(' ');
      return [`Inorder ${named(inorder(root))}, postorder ${named(postorder(root))}`];
    }),
  );
  return (option) => (outcomes.size > 1 ? option.includes('depends') : outcomes.has(option));
};
