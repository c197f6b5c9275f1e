import type { GeneralNode, Tree } from '@/content/kit';

export type Edge<Value> = [Value, Value];

/** Every node, parents before their children. */
export function allNodes<Value>(root: GeneralNode<Value>): GeneralNode<Value>[] {
  return [root, ...root.children.flatMap((child) => allNodes(child))];
}

/** Every edge, as the parent's value and then the child's. */
export function edgesOf<Value>(root: GeneralNode<Value>): Edge<Value>[] {
  return allNodes(root).flatMap((parent) =>
    parent.children.map((child): Edge<Value> => [parent.val, child.val]),
  );
}

/** How many undirected edges away from `start` each reachable node is. */
export function distancesFrom<Value>(
  start: Value,
  edges: readonly Edge<Value>[],
): Map<Value, number> {
  const distances = new Map([[start, 0]]);
  // A Map also visits the entries added on the way, which makes this breadth-first.
  distances.forEach((distance, reached) => {
    for (const edge of edges.filter((ends) => ends.includes(reached))) {
      for (const end of edge) if (!distances.has(end)) distances.set(end, distance + 1);
    }
  });
  return distances;
}

/** In edges. */
export function generalHeight<Value>(root: GeneralNode<Value>): number {
  return generalLevels(root).length - 1;
}

/** The trees stored from `first` on, with `left` as first child and `right` as next sibling. */
export function fromSiblingLinks<Value>(first: Tree<Value>): GeneralNode<Value>[] {
  if (!first) return [];
  return [
    { val: first.val, children: fromSiblingLinks(first.left) },
    ...fromSiblingLinks(first.right),
  ];
}

export function generalLevels<Value>(root: GeneralNode<Value>): GeneralNode<Value>[][] {
  const rows: GeneralNode<Value>[][] = [];
  for (let row = [root]; row.length; row = row.flatMap(({ children }) => children)) rows.push(row);
  return rows;
}
