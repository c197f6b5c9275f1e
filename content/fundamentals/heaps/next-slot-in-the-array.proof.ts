import assert from 'node:assert/strict';

import { placeOf, type Proof } from '@/content/kit';
import { heapArray, heapTree } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const heap = stem.run<number[]>('heap');
  assert.deepEqual(heapArray(stem.binary()), heap.slice(0, -1));
  assert.deepEqual(heapArray(explanation.binary()), heap);

  return placeOf(heapTree(heap), stem.number(/Where is (\d+)/));
};
