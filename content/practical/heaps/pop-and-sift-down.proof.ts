import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { Heap, heapArray, isMinHeap, minFirst } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const heap = new Heap(minFirst, heapArray(stem.binary()));
  assert(isMinHeap(heap.items));
  assert.deepEqual(heapArray(explanation.binary(0)), [
    heap.items.at(-1),
    ...heap.items.slice(1, -1),
  ]);
  heap.pop();
  assert.deepEqual(heapArray(explanation.binary(1)), heap.items);
  return numbersAre(...heap.items);
};
