import assert from 'node:assert/strict';

import { arrayAfter, claims, edited, permutations, type Proof, range } from '@/content/kit';
import { heapArray, isMinHeap, isMinHeapOf, swap } from '@/content/reference/heap';

type Builder = (keys: readonly number[]) => number[];

function minChild(a: readonly number[], index: number): number {
  const left = 2 * index + 1;
  if (left >= a.length) return -1;
  return left + 1 < a.length && a[left + 1] < a[left] ? left + 1 : left;
}

function builder(code: string): Builder {
  return (keys) => arrayAfter(code, 'build(a)', keys, { minChild, swap });
}

export const proof: Proof = ({ stem, explanation }) => {
  const [code] = stem.code;
  const start = heapArray(stem.binary());
  const buggy = builder(code);
  const fixed = builder(edited(code, /function fix[\s\S]+?\n\}/, explanation.code[0]));
  const twice: Builder = (keys) => buggy(buggy(keys));

  // Descending arrays make every key sink as far as it can.
  const tall = range(6, 31).map((count) => range(1, count).reverse());
  const inputs = [...permutations(start), ...tall];
  const works = (build: Builder): boolean => inputs.every((keys) => isMinHeapOf(build(keys), keys));

  assert(!isMinHeap(buggy(start)) && isMinHeap(twice(start)) && works(fixed));
  assert.deepEqual(heapArray(explanation.binary(0)), buggy(start));
  assert.deepEqual(heapArray(explanation.binary(1)), fixed(start));
  return claims({
    'fix(a, c)': works(builder(edited(code, 'swap(a, i, c);', '$& fix(a, c);'))),
    forwards: works(builder(edited(code, 'mid - 1; i >= 0; i--', '0; i < mid; i++'))),
    'last index': works(builder(edited(code, 'mid - 1', 'a.length - 1'))),
    twice: works(twice),
  });
};
