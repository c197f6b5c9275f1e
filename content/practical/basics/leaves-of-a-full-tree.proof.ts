import {
  isLeaf,
  node,
  outcomesAre,
  preorder,
  type Proof,
  range,
  type TreeNode,
} from '@/content/kit';

/** Every shape with `count` nodes in which no node has exactly one child. */
function fullShapes(count: number): TreeNode[] {
  if (count === 1) return [node(0)];
  return range(1, count - 2).flatMap((leftCount) =>
    fullShapes(leftCount).flatMap((left) =>
      fullShapes(count - 1 - leftCount).map((right) => node(0, left, right)),
    ),
  );
}

export const proof: Proof = ({ stem }) => {
  const trees = fullShapes(stem.number(/has (\d+) nodes/));
  const leafCounts = new Set(trees.map((root) => preorder(root).filter(isLeaf).length));
  return outcomesAre(leafCounts);
};
