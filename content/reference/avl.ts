import {
  height,
  inorder,
  node,
  preorder,
  size,
  type Tree,
  type TreeNode,
  values,
} from '@/content/kit';

// Nothing here changes its argument: each function returns a new tree that may share subtrees.

/** Left height minus right height. */
export function balance({ left, right }: TreeNode<unknown>): number {
  return height(left) - height(right);
}

export function isUnbalanced(candidate: TreeNode): boolean {
  return Math.abs(balance(candidate)) > 1;
}

/** The keys of the nodes that break the AVL rule, in ascending order. */
export function unbalancedKeys(root: Tree): number[] {
  return values(inorder(root).filter(isUnbalanced));
}

export function isAvl(root: Tree): boolean {
  return !preorder(root).some(isUnbalanced);
}

export function rotateRight({ val, left, right }: TreeNode): TreeNode {
  if (!left) throw new Error(`${val} has no left child to lift`);
  return node(left.val, left.left, node(val, left.right, right));
}

export function rotateLeft({ val, left, right }: TreeNode): TreeNode {
  if (!right) throw new Error(`${val} has no right child to lift`);
  return node(right.val, node(val, left, right.left), right.right);
}

/** The standard single or double rotation, or `top` itself if it needs neither. */
export function rebalance(top: TreeNode): TreeNode {
  const { val, left, right } = top;
  const lean = balance(top);
  if (left && lean > 1) {
    return rotateRight(balance(left) < 0 ? node(val, rotateLeft(left), right) : top);
  }
  if (right && lean < -1) {
    return rotateLeft(balance(right) > 0 ? node(val, left, rotateRight(right)) : top);
  }
  return top;
}

export function avlInsert(root: Tree, key: number): TreeNode {
  if (!root) return node(key);
  return rebalance(
    key < root.val
      ? node(root.val, avlInsert(root.left, key), root.right)
      : node(root.val, root.left, avlInsert(root.right, key)),
  );
}

export function avlOf(keys: readonly number[]): Tree {
  return keys.reduce<Tree>(avlInsert, null);
}

/** An AVL tree of this height with the fewest nodes, leaning left and keyed from 1. */
export function sparsestAvl(treeHeight: number): Tree {
  let lastKey = 0;
  const grow = (remaining: number): Tree => {
    if (remaining < 0) return null;
    const left = grow(remaining - 1);
    lastKey += 1;
    return node(lastKey, left, grow(remaining - 2));
  };
  return grow(treeHeight);
}

/** The greatest height that an AVL tree of `count` nodes can have. */
export function tallestAvlHeight(count: number): number {
  let tallest = 0;
  while (size(sparsestAvl(tallest + 1)) <= count) tallest += 1;
  return tallest;
}
