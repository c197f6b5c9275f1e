import assert from 'node:assert/strict';

import { arrayAfter, edited, numbersAre, numbersIn, type Proof } from '@/content/kit';
import { heapArray, isMinHeap, isMinHeapOf, minHeaps, swap } from '@/content/reference/heap';

function sunk(code: string, start: readonly number[]): number[] {
  return arrayAfter(code, 'sink(a, 0)', start, { swap });
}

export const proof: Proof = ({ stem, explanation }) => {
  const start = heapArray(stem.binary());
  const [buggy] = stem.code;
  const result = sunk(buggy, start);
  assert(!isMinHeap(result));
  assert.deepEqual(heapArray(explanation.binary()), result);

  const fixed = edited(buggy, /if \(l <[\s\S]+c = r;/, explanation.code[0]);
  const quoted = numbersIn(explanation.match(/(\[.+\]) is what the corrected/));
  assert.deepEqual(sunk(fixed, start), quoted);
  for (const [, ...rest] of minHeaps(7)) {
    const heavyRoot = [8, ...rest];
    assert(isMinHeapOf(sunk(fixed, heavyRoot), heavyRoot));
  }
  return numbersAre(...result);
};
