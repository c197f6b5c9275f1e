import assert from 'node:assert/strict';

import { numbersAre, postorder, type Proof, same, shapes, values } from '@/content/kit';
import { labelledInPreorder } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  const [givenPreorder, givenPostorder] = stem.inline.map((list) => list.split(' '));
  const fitting = shapes(givenPreorder.length)
    .map((shape) => labelledInPreorder(shape, givenPreorder))
    .filter((root) => same(values(postorder(root)), givenPostorder));
  for (const index of explanation.drawn.keys()) {
    assert.ok(fitting.some((root) => same(root, explanation.binary(index))));
  }
  return numbersAre(fitting.length);
};
