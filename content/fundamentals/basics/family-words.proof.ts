import assert from 'node:assert/strict';

import {
  children,
  find,
  highlightedLabels,
  isLeaf,
  pathTo,
  type Proof,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const ancestors = pathTo(root, stem.match(/one of (\w)'s ancestors/)).slice(0, -1);
  const theirSiblings = ancestors
    .slice(1)
    .flatMap((ancestor, above) => children(ancestors[above]).filter((child) => child !== ancestor));

  assert.deepEqual(highlightedLabels(explanation.drawn[0]), values(ancestors));
  return (option) => isLeaf(find(root, option)) && values(theirSiblings).includes(option);
};
