import assert from 'node:assert/strict';

import { children, find, isLeaf, pathTo, type Proof, values } from '@/content/kit';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const ancestors = pathTo(root, stem.match(/one of (\w)'s ancestors/)).slice(0, -1);
  const theirSiblings = ancestors
    .slice(1)
    .flatMap((ancestor, above) => children(ancestors[above]).filter((child) => child !== ancestor));

  const highlighted = nodesOf(explanation.drawn[0]).filter((drawn) => drawn.highlighted);
  assert.deepEqual(
    highlighted.flatMap(({ keys }) => keys),
    values(ancestors),
  );
  return (option) => isLeaf(find(root, option)) && values(theirSiblings).includes(option);
};
