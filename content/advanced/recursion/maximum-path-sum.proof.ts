import assert from 'node:assert/strict';

import {
  assertNotes,
  highlightedKeys,
  numbersAre,
  type Proof,
  sum,
  type Tree,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const [returned, best] = stem.run<number[]>('[gain(root), best]', { root });
  assertNotes(explanation.drawn[0], root, stem.run<(root: Tree) => number>('gain'));
  assert.equal(sum(highlightedKeys(explanation.drawn[0])), best);
  return numbersAre(returned, best);
};
