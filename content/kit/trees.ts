import { childrenOf, type DiagramNode, parseDiagram } from '@/study/diagram/parse';

import { sum } from './numbers';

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

export function levelOrder<Value>(root: Tree<Value>): TreeNode<Value>[] {
  return levels(root).flat();
}

export function values<Value>(nodes: readonly { val: Value }[]): Value[] {
  return nodes.map(({ val }) => val);
}

export function isLeaf<Value>(candidate: TreeNode<Value>): boolean {
  return children(candidate).length === 0;
}

/** In edges: a leaf is 0 and the empty tree is −1. */
export function height<Value>(root: Tree<Value>): number {
  return root ? 1 + Math.max(height(root.left), height(root.right)) : -1;
}

export function size<Value>(root: Tree<Value>): number {
  return preorder(root).length;
}

export function sumOf(root: Tree): number {
  return sum(values(preorder(root)));
}

/** Numbered as in a heap, a complete tree uses no slot beyond its size. */
export function isComplete<Value>(root: Tree<Value>): boolean {
  const count = size(root);
  const fits = (top: Tree<Value>, slot: number): boolean =>
    !top || (slot <= count && fits(top.left, 2 * slot) && fits(top.right, 2 * slot + 1));
  return fits(root, 1);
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

export function parentIn<Value>(root: Tree<Value>, val: Value): TreeNode<Value> {
  const parent = pathTo(root, val).at(-2);
  if (!parent) throw new Error(`the tree has no parent of ${val}`);
  return parent;
}

/** How many edges lie between the ends of two paths down from one root. */
export function edgesBetween<Step>(first: readonly Step[], second: readonly Step[]): number {
  const shared = first.filter((step) => second.includes(step));
  return first.length + second.length - 2 * shared.length;
}

/** The same shape with new values, which are asked for in preorder. */
export function mapValues<From, To>(
  { val, left, right }: TreeNode<From>,
  change: (val: From) => To,
): TreeNode<To> {
  return node(change(val), left && mapValues(left, change), right && mapValues(right, change));
}

/** A copy of `shape` whose preorder reads `labels`. */
export function labelledInPreorder<Value>(
  shape: TreeNode<unknown>,
  labels: readonly Value[],
): TreeNode<Value> {
  let next = 0;
  return mapValues(shape, () => labels[next++]);
}

export function copy<Value>(root: TreeNode<Value>): TreeNode<Value> {
  return mapValues(root, (val) => val);
}
