import assert from 'node:assert/strict';

import { numbersIn, permutations, type Proof, sum } from '@/content/kit';
import { bstOf, searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const demand = [...stem.text.matchAll(/(\d+) (?:is|are) for key (\d+)/g)].map(
    ([, searches, key]) => ({ searches: Number(searches), key: Number(key) }),
  );
  const costOf = (order: number[]): number =>
    sum(demand.map(({ searches, key }) => searches * searchPath(bstOf(order), key).length));
  const lowest = Math.min(...permutations(demand.map(({ key }) => key)).map(costOf));

  return (option) => {
    const order = numbersIn(option);
    const cost = costOf(order);
    if (cost === lowest) assert.deepEqual(explanation.binary(), bstOf(order));
    else assert(explanation.text.includes(`${option} costs ${cost} steps`));
    return cost === lowest;
  };
};
