import assert from 'node:assert/strict';

import { children, levels, numbersAre, type Proof, type TreeNode } from '@/content/kit';
import { completeTree } from '@/content/reference/traversal';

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

const withoutCommas = (text: string): string => text.replace(/,/g, '');

export const proof: Proof = ({ stem }) => {
  const root = completeTree(Number(withoutCommas(stem.match(/([\d,]+) nodes/))));
  assert.ok(root);
  assert.equal(levels(root).length, Number(stem.match(/(\d+) levels/)));
  assert.equal(levels(root).at(-1)?.length, Number(stem.match(/(\d+) are leaves/)));

  const judge = numbersAre(deepestStack(root), longestQueue(root));
  return (option) => judge(withoutCommas(option));
};
