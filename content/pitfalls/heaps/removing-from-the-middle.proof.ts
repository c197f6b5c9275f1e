import assert from 'node:assert/strict';

import { arrayAfter, edited, numbersIn, type Proof } from '@/content/kit';
import {
  heapArray,
  isMinHeap,
  isMinHeapOf,
  minFirst,
  minHeaps,
  siftDown,
  siftUp,
} from '@/content/reference/heap';

function remover(code: string): (heap: readonly number[], key: number) => number[] {
  const sifts = {
    siftDown: (a: number[], index: number) => siftDown(a, index, minFirst),
    siftUp: (a: number[], index: number) => siftUp(a, index, minFirst),
  };
  return (heap, key) => arrayAfter(code, 'removeAt(a, a.indexOf(key))', heap, { ...sifts, key });
}

export const proof: Proof = ({ stem, explanation }) => {
  const start = heapArray(stem.binary());
  const buggy = remover(stem.code[0]);
  assert(isMinHeap(start) && !isMinHeap(buggy(start, 12)));
  assert.deepEqual(heapArray(explanation.binary()), buggy(start, 12));

  const fixed = remover(edited(stem.code[0], 'siftDown(a, i);', explanation.code[0]));
  for (const heap of minHeaps(start.length)) {
    for (const key of heap) {
      const others = heap.filter((other) => other !== key);
      assert(isMinHeapOf(fixed(heap, key), others));
    }
  }
  return (option) => !isMinHeap(buggy(start, numbersIn(option)[0]));
};
