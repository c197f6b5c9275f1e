import assert from 'node:assert/strict';

import {
  balancedBst,
  height,
  mapValues,
  numbersAre,
  pathTo,
  type Proof,
  size,
  type Tree,
  type TreeNode,
} from '@/content/kit';
import { keysOf } from '@/content/reference/bst';

/** The depth limit that goes with a two-thirds share. */
function isTooDeep(root: Tree): boolean {
  return height(root) > Math.log(size(root)) / Math.log(3 / 2);
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assert.ok(isTooDeep(root));
  const path = pathTo(root, stem.number(/new leaf (\d+)/)).reverse();
  const picked = stem.run<TreeNode>('scapegoat(path)', { path, size });
  const pickedKey = picked.val;

  const keys = keysOf(picked);
  Object.assign(
    picked,
    mapValues(balancedBst(0, keys.length - 1)!, (index) => keys[index]),
  );
  assert.deepEqual(explanation.binary(), root);
  assert.ok(!isTooDeep(root));
  return numbersAre(pickedKey);
};
