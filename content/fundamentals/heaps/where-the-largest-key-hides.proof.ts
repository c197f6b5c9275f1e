import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { heapArray, minHeaps } from '@/content/reference/heap';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const labels = heapArray(stem.binary<string>());
  const largest = labels.length;
  const holders = new Set(minHeaps(labels.length).map((heap) => labels[heap.indexOf(largest)]));

  const highlighted = nodesOf(explanation.drawn[0]).filter((drawn) => drawn.highlighted);
  assert.deepEqual(new Set(highlighted.map(({ keys }) => keys[0])), holders);
  return numbersAre(holders.size);
};
