import assert from 'node:assert/strict';

import type { Proof } from '@/content/kit';
import { toTrie, wordsIn } from '@/content/reference/trie';

export const proof: Proof = ({ stem }) => {
  const root = toTrie(stem.drawn[0]);
  return (option) => {
    const p = JSON.parse(option) as string;
    const found = stem.run<boolean>('match(root, p, 0)', { root, p });
    // The code must agree with a regular expression, where a dot is also exactly one character.
    assert.equal(
      found,
      wordsIn(root).some((word) => new RegExp(`^${p}$`).test(word)),
    );
    return found;
  };
};
