import {
  mapValues,
  node,
  numbersIn,
  preorder,
  type Tree,
  type TreeNode,
  values,
} from '@/content/kit';

/** `[x, y]`, so that an axis is an index. */
export type Point = number[];

export function distance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.sqrt((x1 - x2) ** 2 + (y1 - y2) ** 2);
}

/** A new 2-d tree with `point` added. The root splits on x, and ties go right. */
export function kdInsert(root: Tree<Point>, point: Point, axis = 0): TreeNode<Point> {
  if (!root) return node(point);
  return point[axis] < root.val[axis]
    ? node(root.val, kdInsert(root.left, point, 1 - axis), root.right)
    : node(root.val, root.left, kdInsert(root.right, point, 1 - axis));
}

export function kdTreeOf([first, ...rest]: readonly Point[]): TreeNode<Point> {
  return rest.reduce((root, point) => kdInsert(root, point), node(first));
}

/** Turns labels such as `3,5` into points. */
export function toPoints(root: TreeNode<string>): TreeNode<Point> {
  return mapValues(root, numbersIn);
}

/** In preorder, so that inserting them again rebuilds a valid tree exactly. */
export function pointsOf(root: Tree<Point>): Point[] {
  return values(preorder(root));
}
