import assert from 'node:assert/strict';

import {
  highlightedKeys,
  numbersAre,
  type Passage,
  preorder,
  type Proof,
  type Tree,
  values,
} from '@/content/kit';

type Has = (root: Tree, x: number) => boolean;

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const stored = values(preorder(root));
  const foundBy = (passage: Passage): number[] =>
    [...stored, Math.max(...stored) + 1].filter((x) => passage.run<Has>('has')(root, x));

  assert.deepEqual(foundBy(explanation), stored);
  assert.notDeepEqual(foundBy(stem), stored);
  assert.deepEqual(highlightedKeys(explanation.drawn[0]), foundBy(stem));
  return numbersAre(...foundBy(stem));
};
