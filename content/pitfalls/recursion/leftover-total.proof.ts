import assert from 'node:assert/strict';

import { numbersAre, printedBy, type Proof, sumOf } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const [first, second] = [stem.binary(0), stem.binary(1)];
  const trueSums = [first, second].map(sumOf);
  const printed = printedBy<number>(stem.code[0], { first, second });

  assert.notDeepEqual(printed, trueSums);
  assert.deepEqual(explanation.run('[sum(first), sum(second)]', { first, second }), trueSums);
  return numbersAre(...printed);
};
