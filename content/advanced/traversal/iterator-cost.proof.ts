import assert from 'node:assert/strict';

import {
  growthsAre,
  inorder,
  leftChain,
  node,
  type Proof,
  shapes,
  sum,
  type Tree,
  type TreeNode,
} from '@/content/kit';

interface InorderIterator {
  stack: TreeNode[];
  pushLeft: (root: Tree) => void;
  next: () => number;
}

/** The shape that the explanation draws. */
function hook(count: number): TreeNode {
  return node(0, null, leftChain(count - 1));
}

export const proof: Proof = ({ stem }) => {
  const { stack, pushLeft, next } = stem.run<InorderIterator>('{ stack, pushLeft, next }');
  const stackOperationsPerCall = (root: TreeNode): number[] => {
    pushLeft(root);
    return inorder(root).map(({ val }) => {
      const heightAfterPop = stack.length - 1;
      assert.equal(next(), val);
      return 1 + stack.length - heightAfterPop;
    });
  };
  const dearestCall = (root: TreeNode): number => Math.max(...stackOperationsPerCall(root));
  const allCalls = (root: TreeNode): number => sum(stackOperationsPerCall(root));

  // No small shape is worse than the hook on either count, so it stands for the worst case.
  const smallSize = 6;
  for (const cost of [dearestCall, allCalls]) {
    assert.equal(Math.max(...shapes(smallSize).map(cost)), cost(hook(smallSize)));
  }
  return growthsAre([(n) => dearestCall(hook(n)), (n) => allCalls(hook(n))]);
};
