import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { countNodes, toTrie, trieOf } from '@/content/reference/trie';

export const proof: Proof = ({ stem, explanation }) => {
  const root = trieOf(stem.text.match(/\w+(?=”)/g) ?? []);
  assert.deepEqual(toTrie(explanation.drawn[0]), root);
  return numbersAre(countNodes(root));
};
