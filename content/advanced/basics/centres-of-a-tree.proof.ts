import assert from 'node:assert/strict';

import { type GeneralNode, lettersAre, type Proof, values } from '@/content/kit';
import { allNodes, distancesFrom, edgesOf } from '@/content/reference/rooted-tree';

function undirectedEdges(root: GeneralNode): string[] {
  return edgesOf(root)
    .map((edge) => edge.sort().join())
    .sort();
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.general();
  const names = values(allNodes(root)).sort();
  const heights = names.map((name) => Math.max(...distancesFrom(name, edgesOf(root)).values()));
  const least = Math.min(...heights);
  const centres = names.filter((_, index) => heights[index] === least);

  assert.equal(explanation.number(/either root gives height (\d+)/), least);
  centres.forEach((centre, index) => {
    const rerooted = explanation.general(index);
    assert.equal(rerooted.val, centre);
    assert.deepEqual(undirectedEdges(rerooted), undirectedEdges(root));
  });
  return lettersAre(...centres);
};
