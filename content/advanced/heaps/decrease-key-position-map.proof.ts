import assert from 'node:assert/strict';

import { lettersAre, type Proof } from '@/content/kit';
import { heapArray, isMinHeap, siftUp } from '@/content/reference/heap';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const before = heapArray(stem.binary<string>());
  const priority = Object.fromEntries(
    nodesOf(stem.drawn[0]).map(({ keys, note }) => [keys[0], Number(note)]),
  );
  assert(isMinHeap(before.map((task) => priority[task])));

  const lowered = stem.match(/key of (\w) to/);
  priority[lowered] = stem.number(/key of \w to (\d+)/);
  const after = [...before];
  siftUp(after, after.indexOf(lowered), (first, second) => priority[first] < priority[second]);
  assert.deepEqual(heapArray(explanation.binary<string>()), after);

  const moved = before.filter((task, index) => after[index] !== task).sort();
  return lettersAre(...moved);
};
