import assert from 'node:assert/strict';

import { levelOrder, type Proof, values, wordsAre } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  assert.deepEqual(explanation.binary(0), root);
  stem.run('flip(root)', { root });
  assert.deepEqual(explanation.binary(1), root);
  return wordsAre(...values(levelOrder(root)));
};
