import assert from 'node:assert/strict';

import { edited, evaluate, type Proof, subsets, wordsAre } from '@/content/kit';
import { toTrie, type TrieNode, trieOf, wordsIn } from '@/content/reference/trie';

function isLeaf({ children }: TrieNode): boolean {
  return Object.keys(children).length === 0;
}

function without(code: string, words: readonly string[], word: string): TrieNode {
  const root = trieOf(words);
  evaluate(code, 'remove(root, word, 0)', { root, word, isLeaf });
  return root;
}

export const proof: Proof = ({ stem, explanation }) => {
  const words = wordsIn(toTrie(stem.drawn[0]));
  const removed = stem.match(/remove\(root, "(\w+)"/);
  const [buggy] = stem.code;
  const fixed = edited(buggy, /if \(isLeaf[^}]+\}/, explanation.code[0]);

  for (const stored of subsets(words)) {
    for (const word of stored) {
      const others = stored.filter((other) => other !== word);
      assert.deepEqual(without(fixed, stored, word), trieOf(others));
    }
  }
  const result = without(buggy, words, removed);
  assert(wordsIn(result).length < words.length - 1);
  assert.deepEqual(explanation.drawn.map(toTrie), [result, without(fixed, words, removed)]);
  return wordsAre(...wordsIn(result));
};
