import assert from 'node:assert/strict';

import { bstOf, numbersAre, numbersIn, type Proof } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = bstOf(numbersIn(stem.match(/The keys (.+) are inserted/)));
  assert.deepEqual(explanation.binary(), root);
  const printed: number[] = [];
  stem.run(stem.inline[0], { root, print: (key: number): number => printed.push(key) });
  return numbersAre(...printed);
};
