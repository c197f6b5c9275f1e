import assert from 'node:assert/strict';

import { claims, errorOf, node, numbersIn, type Proof, same } from '@/content/kit';
import { bstInsert, keysOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const call = stem.match(/when (insert\(.+\)) runs/);
  const [key] = numbersIn(call);
  const intended = bstInsert(stem.binary(), key);
  assert.deepEqual(explanation.run(call, { root: stem.binary(), leaf: node }), intended);

  const root = stem.binary();
  const error = errorOf(() => stem.run(call, { root, leaf: node }));
  assert.notDeepEqual(root, intended);
  return claims({
    'left child of 32': same(root, intended),
    'stays as it was': error === null && same(root, stem.binary()),
    'place of 32': keysOf(root).includes(key) && !keysOf(root).includes(32),
    throws: error !== null,
  });
};
