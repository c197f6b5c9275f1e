import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { Heap, heapArray, isMinHeap, minFirst } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const heap = new Heap(minFirst, heapArray(stem.binary()));
  assert(isMinHeap(heap.items));
  heap.pop();
  assert.deepEqual(heapArray(explanation.binary(1)), heap.items);
  return numbersAre(...heap.items);
};
