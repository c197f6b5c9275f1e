import { KEY_PADDING, type Layout, type PlacedNode } from './layout';

interface Point {
  x: number;
  y: number;
}

export interface Edge {
  parent: PlacedNode;
  child: PlacedNode;
  from: Point;
  to: Point;
}

/** How far an edge reaches in under a node's border. */
const TUCK = 2;

/** In a B-tree, each edge leaves from the gap between the keys that bound its child. */
function startOf(parent: PlacedNode, child: PlacedNode): Point {
  const { keys, children } = parent.node;
  if (keys.length === 1 || children.length !== keys.length + 1) return parent;
  const share = children.indexOf(child.node) / keys.length - 0.5;
  return {
    x: parent.x + share * (parent.width - KEY_PADDING),
    y: parent.y + parent.height / 2 - KEY_PADDING,
  };
}

/** All but small discs are joined at the top, so that the edge does not pass behind a neighbour. */
function endOf(child: PlacedNode): Point {
  const isDisc = child.width === child.height && child.node.note === null;
  return isDisc ? child : { x: child.x, y: child.y - child.height / 2 + TUCK };
}

export function edgesOf({ nodes }: Layout): Edge[] {
  return nodes.flatMap((child) => {
    const { parent } = child;
    return parent ? [{ parent, child, from: startOf(parent, child), to: endOf(child) }] : [];
  });
}
