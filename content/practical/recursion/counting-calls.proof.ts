import assert from 'node:assert/strict';

import {
  callsOf,
  node,
  numbersAre,
  type Proof,
  shapesUpTo,
  size,
  type Tree,
  type TreeNode,
} from '@/content/kit';

function withGaps(root: Tree<string>): TreeNode<string> {
  return root ? node(root.val, withGaps(root.left), withGaps(root.right)) : node('·');
}

export const proof: Proof = ({ stem, explanation }) => {
  const callCount = (root: Tree<unknown>): number => callsOf(stem, 'visit', [root]).length;
  assert.ok(shapesUpTo(5).every((shape) => callCount(shape) === 2 * size(shape) + 1));
  assert.deepEqual(explanation.binary(), withGaps(stem.binary<string>()));
  return numbersAre(callCount(stem.binary()));
};
