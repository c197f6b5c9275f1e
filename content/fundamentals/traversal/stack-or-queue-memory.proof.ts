import assert from 'node:assert/strict';

import {
  children,
  completeTree,
  levels,
  numbersAre,
  type Proof,
  type TreeNode,
  withoutCommas,
} from '@/content/kit';

function deepestStack(at: TreeNode, held: number = 1): number {
  return Math.max(held, ...children(at).map((child) => deepestStack(child, held + 1)));
}

function longestQueue(root: TreeNode): number {
  const queue = [root];
  let longest = queue.length;
  for (let taken = queue.shift(); taken; taken = queue.shift()) {
    longest = Math.max(longest, queue.push(...children(taken)));
  }
  return longest;
}

export const proof: Proof = ({ stem }) => {
  const root = completeTree(stem.number(/([\d,]+) nodes/));
  assert.ok(root);
  assert.equal(levels(root).length, stem.number(/(\d+) levels/));
  assert.equal(levels(root).at(-1)?.length, stem.number(/(\d+) are leaves/));

  const judge = numbersAre(deepestStack(root), longestQueue(root));
  return (option) => judge(withoutCommas(option));
};
