import assert from 'node:assert/strict';

import { notesIn, numbersAre, type Proof, quotedWordsIn, sum } from '@/content/kit';
import { toTrie, wordsIn } from '@/content/reference/trie';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  assert.deepEqual(wordsIn(toTrie(stem.drawn[0])), quotedWordsIn(stem.text));

  const alphabet = stem.number(/each of (\d+) letters/);
  const childCounts = nodesOf(stem.drawn[0]).map(({ children }) => children.length);
  assert.deepEqual(
    notesIn(explanation.drawn[0]),
    childCounts.map((count) => `${count}/${alphabet}`),
  );
  return numbersAre(childCounts.length * alphabet, sum(childCounts));
};
