import assert from 'node:assert/strict';

import { type Proof, wordsAre } from '@/content/kit';
import { heapArray, siftDown, swap } from '@/content/reference/heap';

function hasLargerKey(first: string, second: string): boolean {
  return parseInt(first, 10) > parseInt(second, 10);
}

export const proof: Proof = ({ stem, explanation }) => {
  const a = heapArray(stem.binary<string>()).map(String);
  const heapAfterRound: string[][] = [];
  stem.run('a', {
    a,
    swap,
    siftDown: (records: string[], count: number) => {
      siftDown(records, 0, hasLargerKey, count);
      heapAfterRound.push(records.slice(0, count));
    },
  });
  assert.deepEqual(heapArray(explanation.binary<string>()).map(String), heapAfterRound[0]);
  return wordsAre(...a);
};
