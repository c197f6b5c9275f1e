import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, range } from '@/content/kit';
import { bstOf, searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const [first, last] = numbersIn(stem.match(/Orders (\d+ to \d+)/));
  const orders = range(first, last);
  assert.deepEqual(explanation.binary(), bstOf(orders.slice(0, 5)));
  return numbersAre(searchPath(bstOf(orders), stem.number(/for order (\d+)/)).length);
};
