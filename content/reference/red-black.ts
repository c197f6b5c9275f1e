import { preorder, toBinary } from '@/content/kit';
import type { DiagramNode } from '@/study/diagram/parse';

type Colour = 'red' | 'black';
export interface ColouredNode {
  val: number;
  colour: Colour;
  left: ColouredTree;
  right: ColouredTree;
}
export type ColouredTree = ColouredNode | null;
type Side = 'left' | 'right';

export function toColoured(drawn: DiagramNode): ColouredNode {
  if (drawn.mark !== 'red' && drawn.mark !== 'black')
    throw new Error(`${drawn.keys} has no colour`);
  const [left = null, right = null] = drawn.children.map((child) => child && toColoured(child));
  return { val: toBinary(drawn).val, colour: drawn.mark, left, right };
}

export function colouredNodes(root: ColouredTree): ColouredNode[] {
  return preorder(root) as ColouredNode[];
}

export function isRed(candidate: ColouredTree): boolean {
  return candidate?.colour === 'red';
}

/** The black nodes on each path from `root` to a null link, counting `root` but not the null. */
export function blackCounts(root: ColouredTree): number[] {
  if (!root) return [0];
  const below = [...blackCounts(root.left), ...blackCounts(root.right)];
  return below.map((count) => count + (isRed(root) ? 0 : 1));
}

export function keepsBlackRule(root: ColouredTree): boolean {
  return new Set(blackCounts(root)).size === 1;
}

export function keepsRedRule(root: ColouredTree): boolean {
  return !colouredNodes(root).some((top) => isRed(top) && [top.left, top.right].some(isRed));
}

export function isRedBlack(root: ColouredTree): boolean {
  return !isRed(root) && keepsRedRule(root) && keepsBlackRule(root);
}

function opposite(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

function sideOf(parent: ColouredNode, key: number): Side {
  return key < parent.val ? 'left' : 'right';
}

/** The classic red-black tree, repaired bottom-up and in place. */
export class RedBlackTree {
  root: ColouredTree;
  rotations = 0;

  constructor(root: ColouredTree = null) {
    this.root = root;
  }

  /** Hangs `leaf` where a plain BST would, with no repair. */
  attach(leaf: ColouredNode): void {
    this.link(this.parentOf(leaf.val), leaf.val, leaf);
  }

  insert(val: number): void {
    const leaf: ColouredNode = { val, colour: 'red', left: null, right: null };
    this.attach(leaf);
    this.repairRed(leaf);
  }

  /** Removes any clash between the red node `child` and a red parent. */
  repairRed(child: ColouredNode): void {
    const parent = this.parentOf(child.val);
    if (!parent) child.colour = 'black';
    if (!parent || !isRed(parent)) return;
    const grandparent = this.parentOf(parent.val)!;
    const side = sideOf(grandparent, parent.val);
    const uncle = grandparent[opposite(side)];
    grandparent.colour = 'red';
    if (uncle && isRed(uncle)) {
      parent.colour = uncle.colour = 'black';
      this.repairRed(grandparent);
      return;
    }
    const middle = parent[side] === child ? parent : child;
    if (middle === child) this.lift(child);
    this.lift(middle);
    middle.colour = 'black';
  }

  delete(val: number): void {
    const above = this.parentOf(val);
    const target = (above ? above[sideOf(above, val)] : this.root)!;
    let removed = target;
    if (target.left && target.right) {
      removed = target.right;
      while (removed.left) removed = removed.left;
    }
    const child = removed.left ?? removed.right;
    if (child) child.colour = 'black';
    else if (!isRed(removed)) this.repairBlack(removed);
    this.link(this.parentOf(removed.val), removed.val, child);
    target.val = removed.val;
  }

  /** Makes up for the black node that paths through `short` are about to lose. */
  private repairBlack(short: ColouredNode): void {
    const parent = this.parentOf(short.val);
    if (!parent || isRed(short)) {
      short.colour = 'black';
      return;
    }
    const near = sideOf(parent, short.val);
    const far = opposite(near);
    if (isRed(parent[far])) this.liftSwappingColours(parent[far]!);
    const sibling = parent[far]!;
    if (!isRed(sibling.left) && !isRed(sibling.right)) {
      sibling.colour = 'red';
      this.repairBlack(parent);
      return;
    }
    if (!isRed(sibling[far])) this.liftSwappingColours(sibling[near]!);
    const newTop = parent[far]!;
    this.liftSwappingColours(newTop);
    newTop[far]!.colour = 'black';
  }

  /** The node that has `key` as a child, or would have if `key` were attached. */
  private parentOf(key: number): ColouredTree {
    let parent: ColouredTree = null;
    for (let at = this.root; at && at.val !== key; at = at[sideOf(at, key)]) parent = at;
    return parent;
  }

  private link(parent: ColouredTree, key: number, subtree: ColouredTree): void {
    if (parent) parent[sideOf(parent, key)] = subtree;
    else this.root = subtree;
  }

  /** Rotates `child` above its parent. */
  private lift(child: ColouredNode): void {
    const parent = this.parentOf(child.val)!;
    const side = sideOf(parent, child.val);
    this.link(this.parentOf(parent.val), parent.val, child);
    parent[side] = child[opposite(side)];
    child[opposite(side)] = parent;
    this.rotations += 1;
  }

  private liftSwappingColours(child: ColouredNode): void {
    const parent = this.parentOf(child.val)!;
    [parent.colour, child.colour] = [child.colour, parent.colour];
    this.lift(child);
  }
}
