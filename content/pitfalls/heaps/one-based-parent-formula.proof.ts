import assert from 'node:assert/strict';

import { arrayAfter, edited, numbersIn, type Proof, range } from '@/content/kit';
import { heapArray, isMinHeap, isMinHeapOf, swap } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const start = heapArray(stem.binary());
  const inserted = (code: string, key: number): number[] =>
    arrayAfter(code, 'insert(a, key)', start, { key, swap });
  const [buggy] = stem.code;
  const fixed = edited(buggy, /const p = .+/, explanation.code[0]);

  assert(isMinHeap(start));
  assert(range(0, 13).every((key) => isMinHeapOf(inserted(fixed, key), [...start, key])));
  assert(!isMinHeap(inserted(buggy, 8)));
  assert.deepEqual(heapArray(explanation.binary()), inserted(buggy, 8));
  assert.deepEqual(numbersIn(explanation.match(/giving (\[.+?\])/)), inserted(buggy, 4));
  return (option) => !isMinHeap(inserted(buggy, Number(option)));
};
