import assert from 'node:assert/strict';

import { children, type Passage, type Proof, type Tree, type TreeNode } from '@/content/kit';
import { completeTree, growthsAre, leftChain, levelOrder } from '@/content/reference/traversal';

/** How many array slots the passage's `dequeue` reads over a whole level-order traversal. */
function slotsRead(passage: Passage, root: Tree): number {
  const dequeue = passage.run<(queue: TreeNode[]) => TreeNode>('dequeue');
  const queue = root ? [root] : [];
  let reads = 0;
  const watched = new Proxy(queue, {
    get: (target: TreeNode[], key: string): unknown => {
      if (/^\d/.test(key)) reads += 1;
      return Reflect.get(target, key);
    },
  });
  for (const expected of levelOrder(root)) {
    assert.equal(dequeue(watched), expected);
    queue.push(...children(expected));
  }
  return reads;
}

export const proof: Proof = ({ stem, explanation }) => {
  assert.ok(growthsAre((n) => slotsRead(explanation, completeTree(n)))('Θ(n)'));
  return growthsAre(
    (n) => slotsRead(stem, completeTree(n)),
    (n) => slotsRead(stem, leftChain(n)),
  );
};
