import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof } from '@/content/kit';
import { heapArray, isMinHeap, swap } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const a = heapArray(stem.binary());
  assert(isMinHeap(a));
  const call = stem.match(/after (insert\(.+?\))/);
  assert.deepEqual(heapArray(explanation.binary(0)), [...a, ...numbersIn(call)]);
  stem.run(call, { a, swap });
  assert.deepEqual(heapArray(explanation.binary(1)), a);
  return numbersAre(...a);
};
