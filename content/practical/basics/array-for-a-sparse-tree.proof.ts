import assert from 'node:assert/strict';

import { numbersAre, type Proof, size } from '@/content/kit';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const slots: string[] = [];
  stem.run(stem.inline[0], { root, slots });

  assert.equal(stem.number(/takes (\d+) slots/), 3 * size(root));
  assert.deepEqual(explanation.binary(), root);
  for (const { keys, note } of nodesOf(explanation.drawn[0])) {
    assert.equal(slots[Number(note)], keys[0]);
  }
  return numbersAre(slots.length);
};
