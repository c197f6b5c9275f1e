import assert from 'node:assert/strict';

import { assertNotes, levels, numbersAre, type Proof, type Tree } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const measure = stem.run<(root: Tree<string>) => number>('measure');
  const root = stem.binary<string>();
  assert.equal(measure(root), levels(root).length);
  assertNotes(explanation.drawn[0], root, measure);
  return numbersAre(measure(root));
};
