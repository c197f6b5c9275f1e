import assert from 'node:assert/strict';

import {
  inorder,
  levelOrder,
  type Proof,
  same,
  treesWithPreorder,
  values,
  wordsAre,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const [givenPreorder, givenInorder] = stem.inline.map((list) => list.split(' '));
  const fitting = treesWithPreorder(givenPreorder).filter((root) =>
    same(values(inorder(root)), givenInorder),
  );
  assert.deepEqual(fitting, [explanation.binary<string>()]);
  return wordsAre(...values(levelOrder(fitting[0])));
};
