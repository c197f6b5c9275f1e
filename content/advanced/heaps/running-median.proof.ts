import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { Heap, heapArray, maxFirst, minFirst } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const low = new Heap(maxFirst, heapArray(stem.binary(0)));
  const high = new Heap(minFirst, heapArray(stem.binary(1)));
  stem.run(stem.match(/after (add\(\d+\))/), { low, high });

  assert.deepEqual(heapArray(explanation.binary(0)), low.items);
  assert.deepEqual(heapArray(explanation.binary(1)), high.items);
  assert.equal(explanation.number(/median is (\d+\.\d+)/), (low.top() + high.top()) / 2);
  return numbersAre(low.top(), high.top());
};
