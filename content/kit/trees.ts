import { childrenOf, type DiagramNode, parseDiagram } from '@/study/diagram/parse';

/** The node that code in a stem works on. */
export interface TreeNode<Value = number> {
  val: Value;
  left: Tree<Value>;
  right: Tree<Value>;
}
export type Tree<Value = number> = TreeNode<Value> | null;

export interface GeneralNode<Value = string> {
  val: Value;
  children: GeneralNode<Value>[];
}

function valueOf<Value>({ keys: [label] }: DiagramNode): Value {
  return (/^[-−]?\d+$/.test(label) ? Number(label.replace('−', '-')) : label) as Value;
}

export function toBinary<Value = number>(drawn: DiagramNode): TreeNode<Value> {
  if (!drawn.binary && drawn.children.length) throw new Error(`${drawn.keys} is not binary`);
  const [left = null, right = null] = drawn.children.map(
    (child) => child && toBinary<Value>(child),
  );
  return { val: valueOf<Value>(drawn), left, right };
}

export function toGeneral<Value = string>(drawn: DiagramNode): GeneralNode<Value> {
  return { val: valueOf<Value>(drawn), children: childrenOf(drawn).map(toGeneral<Value>) };
}

/** A binary tree from diagram notation, such as `2(1, _)`. */
export function tree<Value = number>(notation: string): TreeNode<Value> {
  return toBinary<Value>(parseDiagram(notation)[0].root);
}

export function node<Value>(
  val: Value,
  left: Tree<Value> = null,
  right: Tree<Value> = null,
): TreeNode<Value> {
  return { val, left, right };
}

export function preorder<Value>(root: Tree<Value>): TreeNode<Value>[] {
  return root ? [root, ...preorder(root.left), ...preorder(root.right)] : [];
}

export function inorder<Value>(root: Tree<Value>): TreeNode<Value>[] {
  return root ? [...inorder(root.left), root, ...inorder(root.right)] : [];
}

export function postorder<Value>(root: Tree<Value>): TreeNode<Value>[] {
  return root ? [...postorder(root.left), ...postorder(root.right), root] : [];
}

export function children<Value>({ left, right }: TreeNode<Value>): TreeNode<Value>[] {
  return [left, right].filter((child) => child !== null);
}

export function levels<Value>(root: Tree<Value>): TreeNode<Value>[][] {
  const rows: TreeNode<Value>[][] = [];
  for (let row = root ? [root] : []; row.length; row = row.flatMap(children)) rows.push(row);
  return rows;
}

export function values<Value>(nodes: readonly { val: Value }[]): Value[] {
  return nodes.map(({ val }) => val);
}

export function isLeaf<Value>(candidate: TreeNode<Value>): boolean {
  return children(candidate).length === 0;
}

/** In edges: a leaf is 0 and the empty tree is −1. */
export function height<Value>(root: Tree<Value>): number {
  return levels(root).length - 1;
}

export function size<Value>(root: Tree<Value>): number {
  return preorder(root).length;
}

/** The nodes from the root down to the one holding `val`. */
export function pathTo<Value>(root: Tree<Value>, val: Value): TreeNode<Value>[] {
  if (!root) return [];
  if (root.val === val) return [root];
  const below = [...pathTo(root.left, val), ...pathTo(root.right, val)];
  return below.length ? [root, ...below] : [];
}

export function find<Value>(root: Tree<Value>, val: Value): TreeNode<Value> {
  const found = pathTo(root, val).at(-1);
  if (!found) throw new Error(`the tree has no node ${val}`);
  return found;
}

export function copy<Value>(root: TreeNode<Value>): TreeNode<Value> {
  return node(root.val, root.left && copy(root.left), root.right && copy(root.right));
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
  return values(inorder(root)).every((key, index, keys) => index === 0 || keys[index - 1] < key);
}
