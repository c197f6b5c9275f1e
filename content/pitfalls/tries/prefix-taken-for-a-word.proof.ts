import assert from 'node:assert/strict';

import { edited, evaluate, type Proof } from '@/content/kit';
import { toTrie, wordsIn } from '@/content/reference/trie';

export const proof: Proof = ({ stem, explanation }) => {
  const root = toTrie(stem.drawn[0]);
  const [buggy] = stem.code;
  const fixed = edited(buggy, 'return true;', explanation.code[0]);
  return (option) => {
    const word = JSON.parse(option) as string;
    const isStored = wordsIn(root).includes(word);
    assert.equal(evaluate(fixed, 'has(root, word)', { root, word }), isStored);
    return evaluate(buggy, 'has(root, word)', { root, word }) !== isStored;
  };
};
