import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { heapArray, isMinHeap, swap } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const a = heapArray(stem.binary());
  assert(isMinHeap(a));
  stem.run(stem.match(/after (insert\(.+?\))/), { a, swap });
  assert.deepEqual(heapArray(explanation.binary(1)), a);
  return numbersAre(...a);
};
