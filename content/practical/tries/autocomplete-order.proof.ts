import assert from 'node:assert/strict';

import { type Proof, wordsAre } from '@/content/kit';
import { toTrie, type TrieNode } from '@/content/reference/trie';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const [start] = nodesOf(stem.drawn[0]).filter(({ highlighted }) => highlighted);
  const printed: string[] = [];
  stem.run(stem.match(/call (suggest\(.+?\))/), {
    node: toTrie(start),
    letters: ({ children }: TrieNode) => Object.keys(children).sort(),
    print: (word: string) => printed.push(word),
  });

  for (const { keys, note } of nodesOf(explanation.drawn[0])) {
    assert(printed[Number(note) - 1].endsWith(keys[0]));
  }
  return wordsAre(...printed);
};
