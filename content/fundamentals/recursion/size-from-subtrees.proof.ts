import assert from 'node:assert/strict';

import { assertNotes, completes, type Proof, size, type Tree } from '@/content/kit';

type Size = (root: Tree) => number;

export const proof: Proof = ({ stem, explanation }) => {
  assert.equal(size(stem.binary()), stem.number(/giving (\d+)/));
  assertNotes(explanation.drawn[0], stem.binary(), size);
  return completes<Size>(stem, 'size', (count, root) => count(root) === size(root));
};
