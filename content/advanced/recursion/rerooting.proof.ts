import assert from 'node:assert/strict';

import { type GeneralNode, numbersAre, type Proof, sum } from '@/content/kit';
import { distancesFrom, edgesOf } from '@/content/reference/rooted-tree';
import { nodesOf } from '@/study/diagram/parse';

/** By a full search from `label`, with no use of the rerooting formula. */
function totalDistance(root: GeneralNode, label: string): number {
  return sum([...distancesFrom(label, edgesOf(root)).values()]);
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.general();
  assert.equal(totalDistance(root, stem.match(/from (\w) to all/)), stem.number(/add up to (\d+)/));
  assert.deepEqual(explanation.general(), root);
  for (const { keys, note } of nodesOf(explanation.drawn[0])) {
    assert.equal(Number(note), totalDistance(root, keys[0]));
  }
  return numbersAre(totalDistance(root, stem.match(/from (\w) add up/)));
};
