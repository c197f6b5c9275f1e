import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { edgesOf } from '@/content/reference/rooted-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const parent = stem.run<number[]>('parent');
  const depthOf = (index: number): number =>
    parent[index] === -1 ? 0 : 1 + depthOf(parent[index]);

  const drawnEdges = edgesOf(explanation.general<number>());
  assert.equal(drawnEdges.length, parent.length - 1);
  for (const [above, below] of drawnEdges) assert.equal(parent[below], above);
  return numbersAre(depthOf(stem.number(/depth of node (\d)/)));
};
