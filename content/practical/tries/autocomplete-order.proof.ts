import assert from 'node:assert/strict';

import { highlightedNodes, printedBy, type Proof, wordsAre } from '@/content/kit';
import { toTrie, type TrieNode } from '@/content/reference/trie';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const [start] = highlightedNodes(stem.drawn[0]);
  const scope = {
    node: toTrie(start),
    letters: ({ children }: TrieNode): string[] => Object.keys(children).sort(),
  };
  const printed = printedBy(stem.code[0], scope, stem.match(/call (suggest\(.+?\))/));

  for (const { keys, note } of nodesOf(explanation.drawn[0])) {
    assert(printed[Number(note) - 1].endsWith(keys[0]));
  }
  return wordsAre(...printed);
};
