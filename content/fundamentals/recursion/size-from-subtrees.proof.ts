import assert from 'node:assert/strict';

import { type Proof, size, type Tree } from '@/content/kit';
import { assertNotes, completes } from '@/content/reference/recursive-calls';

type Size = (root: Tree) => number;

export const proof: Proof = ({ stem, explanation }) => {
  assert.equal(size(stem.binary()), Number(stem.match(/giving (\d+)/)));
  assertNotes(explanation.drawn[0], stem.binary(), size);
  return completes<Size>(stem, 'size', (count, root) => count(root) === size(root));
};
