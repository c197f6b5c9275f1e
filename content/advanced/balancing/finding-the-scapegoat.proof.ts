import assert from 'node:assert/strict';

import {
  height,
  inorder,
  node,
  numbersAre,
  pathTo,
  type Proof,
  size,
  type Tree,
  type TreeNode,
  values,
} from '@/content/kit';

function evenTreeOf(keys: number[]): Tree {
  if (keys.length === 0) return null;
  const middle = Math.floor((keys.length - 1) / 2);
  return node(keys[middle], evenTreeOf(keys.slice(0, middle)), evenTreeOf(keys.slice(middle + 1)));
}

/** The depth limit that goes with a two-thirds share. */
function isTooDeep(root: Tree): boolean {
  return height(root) > Math.log(size(root)) / Math.log(3 / 2);
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assert.ok(isTooDeep(root));
  const path = pathTo(root, Number(stem.match(/new leaf (\d+)/))).reverse();
  const picked = stem.run<TreeNode>('scapegoat(path)', { path, size });
  const pickedKey = picked.val;

  Object.assign(picked, evenTreeOf(values(inorder(picked))));
  assert.deepEqual(explanation.binary(), root);
  assert.ok(!isTooDeep(root));
  return numbersAre(pickedKey);
};
