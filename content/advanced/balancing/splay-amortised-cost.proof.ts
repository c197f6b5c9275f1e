import assert from 'node:assert/strict';

import { bstOf, node, type Proof, range, sum, type Tree, type TreeNode } from '@/content/kit';
import { rotateLeft, rotateRight } from '@/content/reference/avl';

const GROWTHS: Record<string, (count: number) => number> = {
  'log n': Math.log2,
  n: (count) => count,
  'n log n': (count) => count * Math.log2(count),
  'n²': (count) => count ** 2,
};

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
  let deepest = { key: root.val, depth: 0 };
  const visit = (top: Tree, depth: number): void => {
    if (!top) return;
    if (depth > deepest.depth) deepest = { key: top.val, depth };
    visit(top.left, depth + 1);
    visit(top.right, depth + 1);
  };
  visit(root, 0);
  return deepest;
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

  const [small, large] = [16, 256].map(searchCosts);
  const growthOf = (measure: (costs: number[]) => number): string => {
    const misfit = (name: string): number => {
      const predicted = GROWTHS[name](large.length) / GROWTHS[name](small.length);
      return Math.abs(Math.log(measure(large) / measure(small) / predicted));
    };
    return Object.keys(GROWTHS).sort((first, second) => misfit(first) - misfit(second))[0];
  };
  const measured = `One: Θ(${growthOf((costs) => Math.max(...costs))}). All: Θ(${growthOf(sum)})`;
  return (option) => option === measured;
};
