import assert from 'node:assert/strict';

import {
  assertNotes,
  children,
  highlightedKeys,
  numbersAre,
  preorder,
  type Proof,
  subsets,
  sum,
  type TreeNode,
  values,
} from '@/content/kit';

/** By trying every set of nodes. */
function takeAndSkip(root: TreeNode): number[] {
  const allowed = subsets(preorder(root)).filter((chosen) =>
    chosen.every((parent) => children(parent).every((child) => !chosen.includes(child))),
  );
  return [true, false].map((rootChosen) =>
    Math.max(
      ...allowed
        .filter((chosen) => chosen.includes(root) === rootChosen)
        .map((chosen) => sum(values(chosen))),
    ),
  );
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assertNotes(stem.drawn[0], root, (each) => {
    const [take, skip] = takeAndSkip(each);
    return `take ${take}, skip ${skip}`;
  });
  const drawnTotals = explanation.drawn.map((drawn) => sum(highlightedKeys(drawn)));
  assert.deepEqual(drawnTotals, takeAndSkip(root));
  return numbersAre(...takeAndSkip(root));
};
