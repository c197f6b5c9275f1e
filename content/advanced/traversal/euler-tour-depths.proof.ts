import assert from 'node:assert/strict';

import {
  children,
  edgesBetween,
  numbersAre,
  numbersIn,
  type Proof,
  shapesUpTo,
} from '@/content/kit';

/** One stop on a tour, as the path from the root down to it. */
type Stop<Node> = Node[];

function eulerTour<Node>(path: Stop<Node>, childrenOf: (at: Node) => Node[]): Stop<Node>[] {
  const below = childrenOf(path[path.length - 1]);
  return [path, ...below.flatMap((child) => [...eulerTour([...path, child], childrenOf), path])];
}

/** The length of the direct path between the ends of each stretch that has these depths. */
function distances<Node>(tour: Stop<Node>[], depths: number[]): number[] {
  return tour.flatMap((first, start) => {
    if (!depths.every((depth, step) => tour[start + step]?.length === depth + 1)) return [];
    return [edgesBetween(first, tour[start + depths.length - 1])];
  });
}

export const proof: Proof = ({ stem, explanation }) => {
  const depths = numbersIn(stem.inline[0]);
  const possible = new Set(
    shapesUpTo(7).flatMap((root) => distances(eulerTour([root], children), depths)),
  );
  const drawnTour = eulerTour([explanation.general()], (at) => at.children);
  assert.deepEqual(distances(drawnTour, depths), [...possible]);
  return numbersAre(...possible);
};
