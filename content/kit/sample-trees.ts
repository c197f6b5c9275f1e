import { range } from './numbers';
import { node, type Tree, type TreeNode } from './trees';

/** Makes its children anew on each read, so a huge tree is free. `copy` gives lasting nodes. */
function lazyNode(val: number, left: () => Tree, right: () => Tree): TreeNode {
  return {
    val,
    get left(): Tree {
      return left();
    },
    get right(): Tree {
      return right();
    },
  };
}

/** Lazy. Filled level by level, so it is perfect when `count` is one less than a power of two. */
export function completeTree(count: number, position: number = 1): Tree {
  if (position > count) return null;
  return lazyNode(
    position,
    () => completeTree(count, 2 * position),
    () => completeTree(count, 2 * position + 1),
  );
}

/** Lazy. A shortest BST of the keys `first` to `last`. */
export function balancedBst(first: number, last: number): Tree {
  if (first > last) return null;
  const middle = Math.floor((first + last) / 2);
  return lazyNode(
    middle,
    () => balancedBst(first, middle - 1),
    () => balancedBst(middle + 1, last),
  );
}

export function leftChain(count: number): Tree {
  return range(1, count).reduce<Tree>((below, val) => node(val, below), null);
}
