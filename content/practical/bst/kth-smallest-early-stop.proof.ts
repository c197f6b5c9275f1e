import assert from 'node:assert/strict';

import { highlightedKeys, keysEntered, numbersAre, numbersIn, type Proof } from '@/content/kit';
import { keysOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const [call] = stem.inline;
  const [k] = numbersIn(call);
  assert.equal(stem.run(call, { root }), keysOf(root)[k - 1]);

  const entered = keysEntered(stem, call, { root });
  assert.deepEqual(highlightedKeys(explanation.drawn[0]), entered);
  return numbersAre(entered.length);
};
