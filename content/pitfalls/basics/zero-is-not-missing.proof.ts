import assert from 'node:assert/strict';

import { numbersAre, type Proof, size, type Tree } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const vals = stem.run<(number | null)[]>('vals');
  const built = stem.run<Tree>('build(0)');
  const fixed = explanation.run<Tree>('build(0)', { vals });

  assert.equal(size(fixed), vals.filter((val) => val !== null).length);
  assert.ok(size(built) < size(fixed));
  assert.deepEqual([explanation.binary(0), explanation.binary(1)], [fixed, built]);
  return numbersAre(size(built));
};
