import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, range } from '@/content/kit';
import { toTrie, type TrieNode, wordsIn } from '@/content/reference/trie';

export const proof: Proof = ({ stem }) => {
  const root = toTrie(stem.drawn[0]);
  const stored = wordsIn(root).map((bits) => parseInt(bits, 2));
  assert.deepEqual(stored, numbersIn(stem.match(/stores (.+) as three bits/)));

  // The explanation says that the greedy walk finds the largest XOR.
  const walk = stem.run<(node: TrieNode, bits: number[]) => number>('walk');
  for (const query of range(0, 7)) {
    const bits = [...query.toString(2).padStart(3, '0')].map(Number);
    assert.equal(walk(root, bits), Math.max(...stored.map((number) => number ^ query)));
  }
  return numbersAre(stem.run<number>(stem.match(/does (walk\(.+\)) return/), { root }));
};
