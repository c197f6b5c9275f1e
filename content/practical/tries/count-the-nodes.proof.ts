import assert from 'node:assert/strict';

import { numbersAre, type Proof, quotedWordsIn } from '@/content/kit';
import { countNodes, toTrie, trieOf } from '@/content/reference/trie';

export const proof: Proof = ({ stem, explanation }) => {
  const root = trieOf(quotedWordsIn(stem.text));
  assert.deepEqual(toTrie(explanation.drawn[0]), root);
  return numbersAre(countNodes(root));
};
