import assert from 'node:assert/strict';

import { numbersAre, preorder, type Proof, sum, values } from '@/content/kit';
import { printing } from '@/content/reference/recursive-calls';

export const proof: Proof = ({ stem, explanation }) => {
  const [first, second] = [stem.binary(0), stem.binary(1)];
  const trueSums = [first, second].map((root) => sum(values(preorder(root))));
  const { lines, console } = printing<number>();
  stem.run('null', { first, second, console });

  assert.notDeepEqual(lines.flat(), trueSums);
  assert.deepEqual(explanation.run('[sum(first), sum(second)]', { first, second }), trueSums);
  return numbersAre(...lines.flat());
};
