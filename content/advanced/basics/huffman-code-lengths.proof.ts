import assert from 'node:assert/strict';

import {
  node,
  notedValues,
  numbersAre,
  numbersIn,
  pathTo,
  preorder,
  type Proof,
  type TreeNode,
  values,
} from '@/content/kit';

function huffman(trees: readonly TreeNode[]): TreeNode {
  if (trees.length === 1) return trees[0];
  assert.equal(new Set(values(trees)).size, trees.length, 'a tie could allow a second answer');
  const [lightest, next, ...rest] = [...trees].sort((a, b) => a.val - b.val);
  return huffman([node(lightest.val + next.val, lightest, next), ...rest]);
}

export const proof: Proof = ({ stem, explanation }) => {
  const weights = numbersIn(stem.match(/The weights are (.+)\./));
  const root = huffman(weights.map((weight) => node(weight)));

  assert.deepEqual(notedValues(explanation.drawn[0]), values(preorder(root)));
  return numbersAre(...weights.map((weight) => pathTo(root, weight).length - 1));
};
