import assert from 'node:assert/strict';

import { edited, evaluate, type Proof, quotedWordsIn, wordsAre } from '@/content/kit';
import { newNode, toTrie, type TrieNode, trieOf, wordsIn } from '@/content/reference/trie';

export const proof: Proof = ({ stem, explanation }) => {
  const words = quotedWordsIn(stem.text);
  const builtBy = (code: string): TrieNode => {
    const root = newNode();
    for (const word of words) evaluate(code, 'insert(root, word)', { root, word, newNode });
    return root;
  };
  const buggy = builtBy(stem.code[0]);
  const fixed = builtBy(edited(stem.code[0], /node.+newNode\(\);/, explanation.code[0]));

  assert(wordsIn(buggy).length < words.length);
  assert.deepEqual(fixed, trieOf(words));
  assert.deepEqual(explanation.drawn.map(toTrie), [buggy, fixed]);
  return wordsAre(...wordsIn(buggy));
};
