import assert from 'node:assert/strict';

import { height, numbersAre, preorder, type Proof } from '@/content/kit';
import { unbalancedKeys } from '@/content/reference/avl';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assert.deepEqual(explanation.binary(), root);
  assert.deepEqual(
    nodesOf(explanation.drawn[0]).map(({ note }) => Number(note)),
    preorder(root).map(height),
  );
  // "Yes" names no node, so it is right only if no node fails.
  return numbersAre(...unbalancedKeys(root));
};
