import assert from 'node:assert/strict';

import { numbersAre, type Proof, subsets } from '@/content/kit';
import { countNodes, toTrie, type TrieNode, trieOf, wordsIn } from '@/content/reference/trie';

function mergeChain([label, node]: [string, TrieNode]): [string, TrieNode] {
  const below = Object.entries(node.children);
  if (node.end || below.length !== 1) return [label, compress(node)];
  const [[letter, onlyChild]] = below;
  return mergeChain([label + letter, onlyChild]);
}

function compress({ end, children }: TrieNode): TrieNode {
  return { end, children: Object.fromEntries(Object.entries(children).map(mergeChain)) };
}

export const proof: Proof = ({ stem, explanation }) => {
  const trie = toTrie(stem.drawn[0]);
  const radix = compress(trie);
  assert.deepEqual(wordsIn(radix), wordsIn(trie));
  assert.deepEqual(toTrie(explanation.drawn[0]), radix);

  // The explanation's bound of 2k nodes for k words.
  for (const words of subsets([...wordsIn(trie), 's', 'stay', 'step', 'upon'])) {
    assert(words.length === 0 || countNodes(compress(trieOf(words))) <= 2 * words.length);
  }
  return numbersAre(countNodes(radix));
};
