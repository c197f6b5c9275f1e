import assert from 'node:assert/strict';

import { find, numbersIn, type Proof, same } from '@/content/kit';
import { bstRemove, keysOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const doomed = stem.number(/delete (\d+)/);
  const kept = keysOf(stem.binary()).filter((key) => key !== doomed);
  assert.deepEqual(explanation.binary(), bstRemove(stem.binary(), doomed));
  return (option) => {
    const root = stem.binary();
    const [target] = numbersIn(option);
    const parent = find(root, stem.number(/left link of (\d+)/));
    parent.left = target === undefined ? null : find(root, target);
    return same(keysOf(root), kept);
  };
};
