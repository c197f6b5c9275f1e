import assert from 'node:assert/strict';

import {
  assertNotes,
  callsOf,
  highlightedLabels,
  numbersAre,
  type Proof,
  type Tree,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const calls = callsOf<[Tree, number], number>(stem, 'count', [root, 0]);
  assertNotes(
    explanation.drawn[0],
    root,
    (each) => `top ${calls.find(({ args }) => args[0] === each)?.args[1]}`,
  );
  const { result } = calls[calls.length - 1];
  assert.equal(highlightedLabels(explanation.drawn[0]).length, result);
  return numbersAre(result);
};
