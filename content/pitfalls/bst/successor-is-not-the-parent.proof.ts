import assert from 'node:assert/strict';

import {
  children,
  edited,
  evaluate,
  find,
  inorder,
  type Proof,
  shapesUpTo,
  type Tree,
  type TreeNode,
} from '@/content/kit';

type Next = (from: TreeNode) => Tree;

function withParents(root: TreeNode, parent: Tree = null): TreeNode {
  for (const child of children(root)) withParents(child, root);
  return Object.assign(root, { parent });
}

function isRightAt(next: Next, root: TreeNode, from: TreeNode): boolean {
  const sorted = inorder(root);
  return next(from) === (sorted[sorted.indexOf(from) + 1] ?? null);
}

export const proof: Proof = ({ stem, explanation }) => {
  const patched = edited(stem.code[0], /if \(node.right === null\) \{[^}]*\}/, explanation.code[0]);
  const fixed = evaluate<Next>(patched, 'next');
  const root = withParents(stem.binary());
  for (const sample of [root, ...shapesUpTo(5).map((shape) => withParents(shape))]) {
    assert(inorder(sample).every((from) => isRightAt(fixed, sample, from)));
  }
  return (option) => !isRightAt(stem.run<Next>('next'), root, find(root, Number(option)));
};
