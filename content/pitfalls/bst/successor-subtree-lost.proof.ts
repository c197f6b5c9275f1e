import assert from 'node:assert/strict';

import { edited, evaluate, numbersAre, type Proof, shapesUpTo, type TreeNode } from '@/content/kit';
import { bstRemove, keysOf } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  const intended = bstRemove(stem.binary(), root.val);
  stem.run('remove(root)', { root });
  assert.notDeepEqual(keysOf(root), keysOf(intended));
  assert.deepEqual(explanation.binary(0), root);
  assert.deepEqual(explanation.binary(1), intended);

  const patched = edited(stem.code[0], /if \(parent === node\)[\s\S]*/, `${explanation.code[0]}}`);
  const fixed = evaluate<(top: TreeNode) => void>(patched, 'remove');
  for (const sample of [stem.binary(), ...shapesUpTo(6)].filter(
    ({ left, right }) => left && right,
  )) {
    const kept = keysOf(sample).filter((key) => key !== sample.val);
    fixed(sample);
    assert.deepEqual(keysOf(sample), kept);
  }
  return numbersAre(...keysOf(intended).filter((key) => !keysOf(root).includes(key)));
};
