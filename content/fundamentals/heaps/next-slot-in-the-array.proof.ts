import assert from 'node:assert/strict';

import { find, numbersIn, type Proof } from '@/content/kit';
import { heapArray, heapTree } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const heap = stem.run<number[]>('heap');
  assert.deepEqual(heapArray(stem.binary()), heap.slice(0, -1));
  assert.deepEqual(heapArray(explanation.binary()), heap);

  const added = Number(stem.match(/Where is (\d+)/));
  return (option) => {
    const parent = find(heapTree(heap), numbersIn(option)[0]);
    return (option.startsWith('Left') ? parent.left : parent.right)?.val === added;
  };
};
