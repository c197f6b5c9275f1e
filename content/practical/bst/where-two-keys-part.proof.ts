import assert from 'node:assert/strict';

import { highlightedKeys, numbersAre, numbersIn, pathTo, type Proof, values } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const [call] = stem.inline;
  const returned = stem.run<number>(call, { root });

  const [toFirst, toSecond] = numbersIn(call).map((key) => values(pathTo(root, key)));
  const shared = toFirst.filter((key) => toSecond.includes(key));
  assert.equal(returned, shared.at(-1));
  assert.deepEqual(highlightedKeys(explanation.drawn[0]), shared);
  return numbersAre(returned);
};
