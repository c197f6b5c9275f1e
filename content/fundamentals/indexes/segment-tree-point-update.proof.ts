import assert from 'node:assert/strict';

import { numbersIn, type Proof } from '@/content/kit';
import { buildSegments, segmentsOf, toSegments } from '@/content/reference/segment-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const before = segmentsOf(toSegments(stem.drawn[0]));
  const items = before.filter(({ size }) => size === 1).map(({ sum }) => sum);
  assert.deepEqual(before[0], buildSegments(items));

  const [index, growth] = numbersIn(stem.match(/index (\d+ grows by \d+)/));
  items[index] += growth;
  const after = segmentsOf(buildSegments(items));
  assert.deepEqual(toSegments(explanation.drawn[0]), after[0]);

  const changed = after.filter(({ sum }, position) => sum !== before[position].sum);
  return (option) => numbersIn(option)[0] === changed.length;
};
