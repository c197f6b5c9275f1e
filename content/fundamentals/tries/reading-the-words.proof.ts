import assert from 'node:assert/strict';

import { type Proof, wordsAre } from '@/content/kit';
import { toTrie, wordsIn } from '@/content/reference/trie';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const words = wordsIn(toTrie(stem.drawn[0]));
  const marked = nodesOf(explanation.drawn[0]).filter(({ mark }) => mark === 'end');
  assert.deepEqual(marked.map(({ keys }) => keys[0]).sort(), words);
  return wordsAre(...words);
};
