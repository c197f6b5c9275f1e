import { inorder, node, type Tree, type TreeNode, values } from '@/content/kit';

/** The keys from left to right, which is ascending order in a valid BST. */
export function keysOf(root: Tree): number[] {
  return values(inorder(root));
}

/** The keys that a search for `key` compares it with, in order. */
export function searchPath(root: Tree, key: number): number[] {
  if (!root) return [];
  if (key === root.val) return [key];
  return [root.val, ...searchPath(key < root.val ? root.left : root.right, key)];
}

/** A new BST without `key`. A node with two children takes its successor's key. */
export function bstRemove(root: Tree, key: number): Tree {
  if (!root) return null;
  if (key < root.val) return node(root.val, bstRemove(root.left, key), root.right);
  if (key > root.val) return node(root.val, root.left, bstRemove(root.right, key));
  if (!root.left || !root.right) return root.left ?? root.right;
  const [successor] = keysOf(root.right);
  return node(successor, root.left, bstRemove(root.right, successor));
}

/** A new BST with `key` added as a leaf. */
export function bstInsert(root: Tree, key: number): TreeNode {
  if (!root) return node(key);
  return key < root.val
    ? node(root.val, bstInsert(root.left, key), root.right)
    : node(root.val, root.left, bstInsert(root.right, key));
}

export function bstOf(keys: readonly number[]): Tree {
  return keys.reduce<Tree>(bstInsert, null);
}

export function isBst(root: Tree): boolean {
  return keysOf(root).every((key, index, keys) => index === 0 || keys[index - 1] < key);
}
