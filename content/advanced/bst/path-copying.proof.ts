import assert from 'node:assert/strict';

import {
  highlightedKeys,
  node,
  numbersAre,
  preorder,
  type Proof,
  type Tree,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const newer = stem.run<Tree>(stem.match(/Calling (add\(.+?\))/), { root, make: node });
  assert.deepEqual(root, stem.binary());
  assert.deepEqual(explanation.binary(), newer);

  const oldNodes = preorder(root);
  const fresh = preorder(newer).filter((candidate) => !oldNodes.includes(candidate));
  assert.deepEqual(highlightedKeys(explanation.drawn[0]), values(fresh));
  return numbersAre(preorder(newer).length - fresh.length);
};
