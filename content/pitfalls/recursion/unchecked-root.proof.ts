import assert from 'node:assert/strict';

import { claims, errorOf, type Proof, shapesUpTo, sumOf, tree, type Tree } from '@/content/kit';

type Total = (root: Tree) => number;

export const proof: Proof = ({ stem, explanation }) => {
  const [buggy, fixed] = [stem, explanation].map((passage) => passage.run<Total>('total'));
  for (const root of [null, ...shapesUpTo(5)]) {
    assert.equal(fixed(root), sumOf(root));
  }
  const crashes = (root: Tree): boolean => errorOf(() => buggy(root)) !== null;
  return claims({
    'one node': crashes(tree('3')),
    'only a left child': crashes(tree('3(1, _)')),
    'value is 0': crashes(tree('0')) || crashes(tree('0(1, 2)')),
    'no nodes': crashes(null),
  });
};
