import { range } from './numbers';
import { copy, labelledInPreorder, node, type Tree, type TreeNode } from './trees';

function shapesOver(first: number, last: number): Tree[] {
  if (first > last) return [null];
  return range(first, last).flatMap((key) =>
    shapesOver(first, key - 1).flatMap((left) =>
      shapesOver(key + 1, last).map((right) => copy(node(key, left, right))),
    ),
  );
}

/** Every binary tree shape with `count` nodes, keyed 1 to `count` as a BST. */
export function shapes(count: number): TreeNode[] {
  return shapesOver(1, count).filter((shape) => shape !== null);
}

/** Every shape with 1 to `most` nodes. */
export function shapesUpTo(most: number): TreeNode[] {
  return range(1, most).flatMap(shapes);
}

/** Every tree whose preorder reads `labels`. */
export function treesWithPreorder<Value>(labels: readonly Value[]): TreeNode<Value>[] {
  return shapes(labels.length).map((shape) => labelledInPreorder(shape, labels));
}

export function permutations<Item>(items: readonly Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    permutations(items.filter((_, other) => other !== index)).map((rest) => [item, ...rest]),
  );
}

export function subsets<Item>(items: readonly Item[]): Item[][] {
  return items.reduce<Item[][]>((all, item) => all.flatMap((set) => [set, [...set, item]]), [[]]);
}
