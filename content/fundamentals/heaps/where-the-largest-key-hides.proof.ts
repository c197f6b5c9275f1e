import assert from 'node:assert/strict';

import { highlightedLabels, numbersAre, type Proof } from '@/content/kit';
import { heapArray, minHeaps } from '@/content/reference/heap';

export const proof: Proof = ({ stem, explanation }) => {
  const labels = heapArray(stem.binary<string>());
  const largest = labels.length;
  const holders = new Set(minHeaps(labels.length).map((heap) => labels[heap.indexOf(largest)]));

  assert.deepEqual(new Set(highlightedLabels(explanation.drawn[0])), holders);
  return numbersAre(holders.size);
};
