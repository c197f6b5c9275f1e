import assert from 'node:assert/strict';

import { numbersAre, postorder, type Proof, same, treesWithPreorder, values } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const [givenPreorder, givenPostorder] = stem.inline.map((list) => list.split(' '));
  const fitting = treesWithPreorder(givenPreorder).filter((root) =>
    same(values(postorder(root)), givenPostorder),
  );
  for (const index of explanation.drawn.keys()) {
    assert.ok(fitting.some((root) => same(root, explanation.binary(index))));
  }
  return numbersAre(fitting.length);
};
