import assert from 'node:assert/strict';

import {
  children,
  completeTree,
  copy,
  growthsAre,
  leftChain,
  levelOrder,
  type Passage,
  type Proof,
  type Tree,
  type TreeNode,
  watchReads,
} from '@/content/kit';

/** How many array slots the passage's `dequeue` reads over a whole level-order traversal. */
function slotsRead(passage: Passage, shape: Tree): number {
  const dequeue = passage.run<(queue: TreeNode[]) => TreeNode>('dequeue');
  // Nodes are compared by identity, which a lazy tree does not keep.
  const root = copy(shape!);
  const queue = [root];
  const { watched, reads } = watchReads(queue);
  for (const expected of levelOrder(root)) {
    assert.equal(dequeue(watched), expected);
    queue.push(...children(expected));
  }
  return reads.length;
}

export const proof: Proof = ({ stem, explanation }) => {
  const isLinear = (passage: Passage): boolean =>
    growthsAre([(n) => slotsRead(passage, completeTree(n))])('Θ(n)');
  assert.ok(!isLinear(stem) && isLinear(explanation));
  return growthsAre([
    (n) => slotsRead(stem, completeTree(n)),
    (n) => slotsRead(stem, leftChain(n)),
  ]);
};
