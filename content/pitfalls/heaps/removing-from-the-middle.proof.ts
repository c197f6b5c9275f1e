import assert from 'node:assert/strict';

import { evaluate, numbersIn, type Proof } from '@/content/kit';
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
  const removeAt = evaluate<(a: number[], index: number) => void>(code, 'removeAt', {
    siftDown: (a: number[], index: number) => siftDown(a, index, minFirst),
    siftUp: (a: number[], index: number) => siftUp(a, index, minFirst),
  });
  return (heap, key) => {
    const a = [...heap];
    removeAt(a, a.indexOf(key));
    return a;
  };
}

export const proof: Proof = ({ stem, explanation }) => {
  const start = heapArray(stem.binary());
  const buggy = remover(stem.code[0]);
  assert(isMinHeap(start));
  assert.deepEqual(heapArray(explanation.binary()), buggy(start, 12));

  const fixed = remover(stem.code[0].replace('siftDown(a, i);', explanation.code[0]));
  for (const heap of minHeaps(start.length)) {
    for (const key of heap) {
      const others = heap.filter((other) => other !== key);
      assert(isMinHeapOf(fixed(heap, key), others));
    }
  }
  return (option) => !isMinHeap(buggy(start, numbersIn(option)[0]));
};
