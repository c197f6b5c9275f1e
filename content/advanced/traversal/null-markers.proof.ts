import assert from 'node:assert/strict';

import {
  labelsIn,
  numbersIn,
  placeOf,
  printedBy,
  type Proof,
  type Tree,
  treesWithPreorder,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const saved = stem.match(/prints:\n(.+)/);
  const save = (root: Tree): string => printedBy(stem.code[0], { root }, 'save(root)').join(' ');

  const fitting = treesWithPreorder(numbersIn(saved)).filter((root) => save(root) === saved);
  assert.equal(fitting.length, 1);
  assert.equal(labelsIn(explanation.drawn[0]).join(' '), saved);

  return placeOf(fitting[0], stem.number(/that tree is (\d+)/));
};
