import assert from 'node:assert/strict';

import { height, numbersAre, pathTo, preorder, type Proof, type Tree, values } from '@/content/kit';
import { assertNotes, highlightedIn } from '@/content/reference/recursive-calls';

function distance(root: Tree<string>, from: string, to: string): number {
  const [first, second] = [pathTo(root, from), pathTo(root, to)];
  const shared = first.filter((each) => second.includes(each));
  return first.length + second.length - 2 * shared.length;
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const farthestApart = (labels: string[]): number =>
    Math.max(...labels.flatMap((from) => labels.map((to) => distance(root, from, to))));
  const diameter = farthestApart(values(preorder(root)));

  const drawnPath = highlightedIn(explanation.drawn[0]);
  assert.equal(farthestApart(drawnPath), diameter);
  assert.equal(drawnPath.length, diameter + 1);
  assertNotes(explanation.drawn[0], root, (top) =>
    [top.left, top.right].map((side) => height(side) + 1).join('+'),
  );
  return numbersAre(diameter);
};
