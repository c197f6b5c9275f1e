import assert from 'node:assert/strict';

import {
  highlightedNodes,
  isLeaf,
  numbersAre,
  preorder,
  type Proof,
  shapesUpTo,
  type Tree,
} from '@/content/kit';

type CountLeaves = (root: Tree<unknown>) => number;

const realLeaves: CountLeaves = (root) => preorder(root).filter(isLeaf).length;

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const counted = stem.run<CountLeaves>('leaves')(root);
  assert.notEqual(counted, realLeaves(root));
  assert.equal(highlightedNodes(explanation.drawn[0]).length, counted);

  const fixed = explanation.run<CountLeaves>('leaves');
  for (const shape of [root, ...shapesUpTo(6)]) assert.equal(fixed(shape), realLeaves(shape));
  return numbersAre(counted);
};
