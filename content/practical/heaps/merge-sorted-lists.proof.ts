import assert from 'node:assert/strict';

import { ascending, numbersAre, type Proof } from '@/content/kit';
import { Heap, heapArray } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  // Each entry is the unread part of a list, ranked by its front key.
  const heap = new Heap<number[]>(([first], [second]) => first < second);
  for (const list of stem.run<number[][]>('lists')) heap.push(list);

  const rounds = stem.number(/after (\d+) full rounds/);
  for (let round = 0; round < rounds; round += 1) {
    const rest = heap.pop().slice(1);
    if (rest.length > 0) heap.push(rest);
  }

  const fronts = heap.items.map(([front]) => front);
  assert.deepEqual(heapArray(explanation.binary()), fronts);
  return numbersAre(...ascending(fronts));
};
