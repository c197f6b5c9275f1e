import { childrenOf, type DiagramNode } from '@/study/diagram/parse';

/** A node of a B-tree or a B+ tree. A leaf has no children. */
export interface BTreeNode {
  keys: number[];
  children: BTreeNode[];
}

export function toBTree(drawn: DiagramNode): BTreeNode {
  return { keys: drawn.keys.map(Number), children: childrenOf(drawn).map(toBTree) };
}

export function leavesOf(root: BTreeNode): BTreeNode[] {
  return root.children.length ? root.children.flatMap(leavesOf) : [root];
}

/** The child whose range holds `key`. A key equal to a separator goes right. */
export function childIndexFor({ keys }: BTreeNode, key: number): number {
  return keys.filter((separator) => separator <= key).length;
}

/** The nodes from the root down to the leaf whose range holds `key`. */
export function descend(root: BTreeNode, key: number): BTreeNode[] {
  if (!root.children.length) return [root];
  return [root, ...descend(root.children[childIndexFor(root, key)], key)];
}
