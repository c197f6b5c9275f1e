import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, sum, type Tree } from '@/content/kit';
import { assertNotes, highlightedIn } from '@/content/reference/recursive-calls';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const [returned, best] = stem.run<number[]>('[gain(root), best]', { root });
  assertNotes(explanation.drawn[0], root, stem.run<(root: Tree) => number>('gain'));
  assert.equal(sum(highlightedIn(explanation.drawn[0]).flatMap(numbersIn)), best);
  return numbersAre(returned, best);
};
