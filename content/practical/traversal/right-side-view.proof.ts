import assert from 'node:assert/strict';

import { highlightedKeys, levels, numbersAre, type Proof, values } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const view = stem.run<number[]>('look(root, 0), view', { root });
  assert.deepEqual(view, values(levels(root).flatMap((row) => row.slice(-1))));
  assert.deepEqual(new Set(highlightedKeys(explanation.drawn[0])), new Set(view));
  return numbersAre(...view);
};
