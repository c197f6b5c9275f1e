import { type DiagramNode, nodesOf } from './parse';

export const LABEL_SIZE = 13;
export const NOTE_SIZE = 11;
export const KEY_PADDING = 5;
/** Labels are monospace, so their width is known without measuring. */
export const CHARACTER_EM = 0.6;
const NODE_SIZE = 30;
const NOTE_HEIGHT = 12;
const NODE_GAP = 7;
const LEVEL_GAP = 18;
/** How far a binary child sits to its own side of the parent, at least. */
const SIDE_OFFSET = 19;
/** Cramped trees are easier to read when spread, as long as they stay this narrow. */
const SPREAD_WIDTH = 140;
const MOST_SPREAD = 1.4;

export interface PlacedNode {
  node: DiagramNode;
  /** The centre. */
  x: number;
  y: number;
  width: number;
  height: number;
  parent: PlacedNode | null;
}

export interface Layout {
  width: number;
  height: number;
  nodes: PlacedNode[];
}

/** A subtree's left and right edge on each level, and its children, all relative to its root. */
interface Outline {
  node: DiagramNode;
  edges: [left: number, right: number][];
  children: { outline: Outline; offset: number }[];
}

function widthOf({ keys, note }: DiagramNode): number {
  const keysWidth = keys.reduce(
    (sum, key) => sum + key.length * LABEL_SIZE * CHARACTER_EM + 2 * KEY_PADDING,
    4,
  );
  const noteWidth = note ? note.length * NOTE_SIZE * CHARACTER_EM + 2 * KEY_PADDING : 0;
  return Math.ceil(Math.max(NODE_SIZE, keysWidth, noteWidth));
}

/** Packs subtrees as closely as their outlines allow and centres the parent above them. */
function outlineOf(node: DiagramNode): Outline {
  const edges: Outline['edges'] = [];
  const children: Outline['children'] = [];
  for (const child of node.children) {
    if (!child) continue;
    const outline = outlineOf(child);
    const clearances = outline.edges
      .slice(0, edges.length)
      .map(([left], level) => edges[level][1] + NODE_GAP - left);
    const offset = children.length ? Math.max(2 * SIDE_OFFSET, ...clearances) : 0;
    outline.edges.forEach(([left, right], level) => {
      edges[level] = [edges[level]?.[0] ?? left + offset, right + offset];
    });
    children.push({ outline, offset });
  }
  const onlyChildSide = node.children[0] ? 1 : -1;
  const centre =
    node.binary && children.length === 1
      ? onlyChildSide * Math.max(SIDE_OFFSET, widthOf(node) / 2)
      : (children.at(-1)?.offset ?? 0) / 2;
  const half = widthOf(node) / 2;
  return {
    node,
    edges: [[-half, half], ...edges.map(([l, r]): [number, number] => [l - centre, r - centre])],
    children: children.map(({ outline, offset }) => ({ outline, offset: offset - centre })),
  };
}

export function layOut(root: DiagramNode): Layout {
  const outline = outlineOf(root);
  const packedWidth = Math.max(...outline.edges.flat()) - Math.min(...outline.edges.flat());
  const spread = Math.min(MOST_SPREAD, Math.max(1, SPREAD_WIDTH / packedWidth));
  const rowHeight = NODE_SIZE + (nodesOf(root).some((node) => node.note) ? NOTE_HEIGHT : 0);

  const nodes: PlacedNode[] = [];
  const place = ({ node, children }: Outline, x: number, parent: PlacedNode | null): void => {
    const placed: PlacedNode = {
      node,
      x,
      y: parent ? parent.y + rowHeight + LEVEL_GAP : rowHeight / 2,
      width: widthOf(node),
      height: NODE_SIZE + (node.note ? NOTE_HEIGHT : 0),
      parent,
    };
    nodes.push(placed);
    for (const child of children) place(child.outline, x + child.offset * spread, placed);
  };
  place(outline, 0, null);

  const left = Math.min(...nodes.map(({ x, width }) => x - width / 2));
  for (const placed of nodes) placed.x -= left;
  return {
    width: Math.max(...nodes.map(({ x, width }) => x + width / 2)),
    height: Math.max(...nodes.map(({ y }) => y)) + rowHeight / 2,
    nodes,
  };
}
