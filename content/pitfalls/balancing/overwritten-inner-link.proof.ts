import assert from 'node:assert/strict';

import { find, numbersAre, type Proof } from '@/content/kit';
import { rotateRight } from '@/content/reference/avl';

export const proof: Proof = ({ stem, explanation }) => {
  const [call] = stem.inline;
  const fixed = explanation.run(call, { root: stem.binary() });
  assert.deepEqual(fixed, rotateRight(stem.binary()));
  assert.deepEqual(fixed, explanation.binary());

  const root = stem.binary();
  const asked = find(root, stem.number(/left child of (\d+)/));
  stem.run(call, { root });
  assert.equal(asked.left, asked);
  return numbersAre(asked.left.val);
};
