import { inorder, node, type Passage, type Tree, values } from '@/content/kit';
import { nodesOf } from '@/study/diagram/parse';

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

/** A shortest BST of the keys `first` to `last`. Nodes are made when read, so it may be huge. */
export function balancedBst(first: number, last: number): Tree {
  if (first > last) return null;
  const middle = Math.floor((first + last) / 2);
  return {
    val: middle,
    get left(): Tree {
      return balancedBst(first, middle - 1);
    },
    get right(): Tree {
      return balancedBst(middle + 1, last);
    },
  };
}

/** Runs `call` on a passage's recursive function, and lists the key of each node it is given. */
export function keysEntered(
  passage: Passage,
  call: string,
  scope: Record<string, unknown>,
): number[] {
  type Walk = (current: Tree, ...rest: unknown[]) => unknown;
  const entered: number[] = [];
  const watch =
    (walk: Walk): Walk =>
    (current: Tree, ...rest: unknown[]): unknown => {
      if (current) entered.push(current.val);
      return walk(current, ...rest);
    };
  // Rebinding the name sends the recursive calls through the watcher too.
  const [name] = call.split('(');
  passage.run(`${name} = watch(${name}), ${call}`, { ...scope, watch });
  return entered;
}

/** The highlighted keys of a passage's first tree, in preorder. */
export function highlightedKeys(passage: Passage): number[] {
  return nodesOf(passage.drawn[0])
    .filter(({ highlighted }) => highlighted)
    .map(({ keys }) => Number(keys[0]));
}
