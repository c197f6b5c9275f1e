import assert from 'node:assert/strict';

import { find, numbersIn, type Proof } from '@/content/kit';
import { isBst, keysOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  assert.deepEqual(numbersIn(explanation.match(/ascending: ([\d, ]+)/)), keysOf(stem.binary()));
  return (option) => {
    const root = stem.binary();
    const [first, second] = numbersIn(option).map((key) => find(root, key));
    [first.val, second.val] = [second.val, first.val];
    if (isBst(root)) assert.deepEqual(explanation.binary(), root);
    return isBst(root);
  };
};
