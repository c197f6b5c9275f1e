import assert from 'node:assert/strict';

import { lettersIn, type Proof, same, toBinary } from '@/content/kit';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const pattern = stem.binary(0);
  const tagged = nodesOf(stem.drawn[1]).filter(({ note }) => note !== null);
  tagged.forEach((each, index) => assert.deepEqual(explanation.binary(index), toBinary(each)));

  const matchingTags = tagged
    .filter((each) => same(toBinary(each), pattern))
    .map(({ note }) => note);
  return (option) => same(lettersIn(option), matchingTags);
};
