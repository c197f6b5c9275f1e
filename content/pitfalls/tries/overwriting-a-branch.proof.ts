import assert from 'node:assert/strict';

import { evaluate, type Proof, wordsAre } from '@/content/kit';
import { newNode, toTrie, type TrieNode, trieOf, wordsIn } from '@/content/reference/trie';

export const proof: Proof = ({ stem, explanation }) => {
  const words = stem.text.match(/\w+(?=”)/g) ?? [];
  const builtBy = (code: string): TrieNode => {
    const root = newNode();
    for (const word of words) evaluate(code, 'insert(root, word)', { root, word, newNode });
    return root;
  };
  const buggy = builtBy(stem.code[0]);
  const fixed = builtBy(stem.code[0].replace(/node.+newNode\(\);/, explanation.code[0]));

  assert(wordsIn(buggy).length < words.length);
  assert.deepEqual(fixed, trieOf(words));
  assert.deepEqual(explanation.drawn.map(toTrie), [buggy, fixed]);
  return wordsAre(...wordsIn(buggy));
};
