import { copy, node, type Tree, type TreeNode } from './trees';

/** The whole numbers from `first` to `last`, both included. */
export function range(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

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

export function permutations<Item>(items: readonly Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    permutations(items.filter((_, other) => other !== index)).map((rest) => [item, ...rest]),
  );
}

export function subsets<Item>(items: readonly Item[]): Item[][] {
  return items.reduce<Item[][]>((all, item) => all.flatMap((set) => [set, [...set, item]]), [[]]);
}

export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, value) => total + value, 0);
}
