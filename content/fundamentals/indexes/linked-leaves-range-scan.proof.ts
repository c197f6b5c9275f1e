import assert from 'node:assert/strict';

import { highlightedNodes, numbersAre, numbersIn, type Proof } from '@/content/kit';
import { descend, leavesOf, toBTree } from '@/content/reference/b-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const root = toBTree(stem.drawn[0]);
  const [lo, hi] = numbersIn(stem.match(/record from (\d+ to \d+)/));
  const leaves = leavesOf(root);

  const read = descend(root, lo);
  for (const leaf of leaves.slice(leaves.indexOf(read[read.length - 1]) + 1)) {
    if (read[read.length - 1].keys.some((key) => key >= hi)) break;
    read.push(leaf);
  }

  assert.deepEqual(
    highlightedNodes(explanation.drawn[0]).map(({ keys }) => keys.map(Number)),
    read.map(({ keys }) => keys),
  );
  return numbersAre(read.length);
};
