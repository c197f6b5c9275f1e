import assert from 'node:assert/strict';

import { node, numbersAre, preorder, type Proof, type Tree, values } from '@/content/kit';
import { highlightedKeys } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const newer = stem.run<Tree>(stem.match(/Calling (add\(.+?\))/), { root, make: node });
  assert.deepEqual(root, stem.binary());
  assert.deepEqual(explanation.binary(), newer);

  const oldNodes = preorder(root);
  const fresh = preorder(newer).filter((candidate) => !oldNodes.includes(candidate));
  assert.deepEqual(highlightedKeys(explanation), values(fresh));
  return numbersAre(preorder(newer).length - fresh.length);
};
