import assert from 'node:assert/strict';

import { evaluate, numbersIn, type Proof, range } from '@/content/kit';
import { heapArray, isMinHeap, isMinHeapOf, swap } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const start = heapArray(stem.binary());
  const inserted = (code: string, key: number): number[] => {
    const a = [...start];
    evaluate(code, 'insert(a, key)', { a, key, swap });
    return a;
  };
  const [buggy] = stem.code;
  const fixed = buggy.replace(/const p = .+/, explanation.code[0]);

  assert(isMinHeap(start));
  assert(range(0, 13).every((key) => isMinHeapOf(inserted(fixed, key), [...start, key])));
  assert.deepEqual(heapArray(explanation.binary()), inserted(buggy, 8));
  assert.deepEqual(numbersIn(explanation.match(/giving (\[.+?\])/)), inserted(buggy, 4));
  return (option) => !isMinHeap(inserted(buggy, Number(option)));
};
