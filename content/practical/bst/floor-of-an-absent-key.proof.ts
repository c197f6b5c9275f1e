import assert from 'node:assert/strict';

import { highlightedKeys, numbersIn, type Proof } from '@/content/kit';
import { keysOf, searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const [call] = stem.inline;
  const [x] = numbersIn(call);
  const returned = stem.run<number | null>(call, { root });
  assert.equal(returned, Math.max(...keysOf(root).filter((key) => key <= x)));
  assert.deepEqual(highlightedKeys(explanation.drawn[0]), searchPath(root, x));
  return (option) => option === String(returned);
};
