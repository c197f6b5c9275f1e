import assert from 'node:assert/strict';

import {
  assertNotes,
  edgesBetween,
  height,
  highlightedLabels,
  numbersAre,
  pathTo,
  preorder,
  type Proof,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const farthestApart = (labels: string[]): number =>
    Math.max(
      ...labels.flatMap((from) =>
        labels.map((to) => edgesBetween(pathTo(root, from), pathTo(root, to))),
      ),
    );
  const diameter = farthestApart(values(preorder(root)));

  const drawnPath = highlightedLabels(explanation.drawn[0]);
  assert.equal(farthestApart(drawnPath), diameter);
  assert.equal(drawnPath.length, diameter + 1);
  assertNotes(explanation.drawn[0], root, (top) =>
    [top.left, top.right].map((side) => height(side) + 1).join('+'),
  );
  return numbersAre(diameter);
};
