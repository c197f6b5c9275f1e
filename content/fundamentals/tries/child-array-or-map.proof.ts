import assert from 'node:assert/strict';

import { numbersAre, type Proof, sum } from '@/content/kit';
import { toTrie, wordsIn } from '@/content/reference/trie';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  assert.deepEqual(wordsIn(toTrie(stem.drawn[0])), stem.text.match(/\w+(?=”)/g));

  const alphabet = Number(stem.match(/each of (\d+) letters/));
  const childCounts = nodesOf(stem.drawn[0]).map(({ children }) => children.length);
  assert.deepEqual(
    nodesOf(explanation.drawn[0]).map(({ note }) => note),
    childCounts.map((count) => `${count}/${alphabet}`),
  );
  return numbersAre(childCounts.length * alphabet, sum(childCounts));
};
