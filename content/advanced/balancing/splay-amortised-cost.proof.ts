import assert from 'node:assert/strict';

import { growthsAre, levels, node, type Proof, range, sum, type TreeNode } from '@/content/kit';
import { rotateLeft, rotateRight } from '@/content/reference/avl';
import { bstOf } from '@/content/reference/bst';

function childTowards(top: TreeNode, key: number): TreeNode {
  return (key < top.val ? top.left : top.right)!;
}

function withChild(top: TreeNode, child: TreeNode): TreeNode {
  return child.val < top.val ? node(top.val, child, top.right) : node(top.val, top.left, child);
}

function liftTowards(top: TreeNode, key: number): TreeNode {
  return key < top.val ? rotateRight(top) : rotateLeft(top);
}

/** Bottom-up splaying: rotations pair off from the key, so an odd one out comes at the root. */
function splay(top: TreeNode, key: number, depth: number): TreeNode {
  if (depth === 0) return top;
  const child = childTowards(top, key);
  if (depth % 2 === 1) return liftTowards(withChild(top, splay(child, key, depth - 1)), key);
  const parent = withChild(child, splay(childTowards(child, key), key, depth - 2));
  const isStraight = key < top.val === key < parent.val;
  const halfway = isStraight
    ? liftTowards(withChild(top, parent), key)
    : withChild(top, liftTowards(parent, key));
  return liftTowards(halfway, key);
}

function deepestIn(root: TreeNode): { key: number; depth: number } {
  const rows = levels(root);
  const depth = rows.length - 1;
  return { key: rows[depth][0].val, depth };
}

/** The nodes visited by each search, when the rival always asks for the deepest key. */
function searchCosts(count: number): number[] {
  let root = bstOf(range(1, count).reverse())!;
  return range(1, count).map(() => {
    const { key, depth } = deepestIn(root);
    root = splay(root, key, depth);
    return depth + 1;
  });
}

export const proof: Proof = ({ stem }) => {
  const { key, depth } = deepestIn(stem.binary(0));
  assert.deepEqual(stem.binary(1), splay(stem.binary(0), key, depth));

  return growthsAre([(n) => Math.max(...searchCosts(n)), (n) => sum(searchCosts(n))]);
};
