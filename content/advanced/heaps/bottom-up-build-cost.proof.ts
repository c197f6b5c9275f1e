import assert from 'node:assert/strict';

import { height, levelOrder, numbersAre, type Proof, range, sum } from '@/content/kit';
import { heapArray, heapTree, isMinHeap, minFirst, siftDown } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const a = range(1, stem.number(/array of (\d+) keys/)).reverse();
  const heights = levelOrder(heapTree(a)).map(height);
  assert.deepEqual(heapArray(explanation.binary()), heights);

  let swaps = 0;
  stem.run('build(a)', {
    a,
    siftDown: (keys: number[], index: number) => (swaps += siftDown(keys, index, minFirst)),
  });
  assert(isMinHeap(a));
  // No call can exceed its node's height, so an input that reaches their sum is a worst case.
  assert.equal(swaps, sum(heights));
  return numbersAre(swaps);
};
