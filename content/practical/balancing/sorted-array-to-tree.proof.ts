import assert from 'node:assert/strict';

import {
  height,
  inorder,
  isLeaf,
  numbersAre,
  type Proof,
  shapes,
  size,
  type TreeNode,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.run<TreeNode>(stem.inline[0]);
  assert.deepEqual(explanation.binary(), root);
  assert.equal(height(root), Math.min(...shapes(size(root)).map(height)));
  return numbersAre(...values(inorder(root).filter(isLeaf)));
};
