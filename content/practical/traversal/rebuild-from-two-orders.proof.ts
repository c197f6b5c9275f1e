import assert from 'node:assert/strict';

import { inorder, type Proof, same, shapes, values, wordsAre } from '@/content/kit';
import { labelledInPreorder, levelOrder } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  const [givenPreorder, givenInorder] = stem.inline.map((list) => list.split(' '));
  const fitting = shapes(givenPreorder.length)
    .map((shape) => labelledInPreorder(shape, givenPreorder))
    .filter((root) => same(values(inorder(root)), givenInorder));
  assert.deepEqual(fitting, [explanation.binary<string>()]);
  return wordsAre(...values(levelOrder(fitting[0])));
};
