import assert from 'node:assert/strict';

import {
  assertNotes,
  completeTree,
  growthsAre,
  type Passage,
  type Proof,
  type Tree,
} from '@/content/kit';

type Side = 'left' | 'right';

/** Far apart, so that a missing log factor shows. */
const SIZES = [2 ** 8, 2 ** 12, 2 ** 16, 2 ** 20];

function runLength(root: Tree<unknown>, side: Side): number {
  return root ? 1 + runLength(root[side], side) : 0;
}

function stepsToCount(stem: Passage, count: number): number {
  let steps = 0;
  const walker =
    (side: Side) =>
    (root: Tree): number => {
      const length = runLength(root, side);
      steps += length;
      return length;
    };
  const scope = { root: completeTree(count), leftRun: walker('left'), rightRun: walker('right') };
  assert.equal(stem.run('count(root)', scope), count);
  return steps;
}

export const proof: Proof = ({ stem, explanation }) => {
  assertNotes(
    explanation.drawn[0],
    explanation.binary<string>(),
    (each) => `${runLength(each, 'left')}, ${runLength(each, 'right')}`,
  );
  // The worst of several ways to fill the last level: one node, about half, all but one, all.
  const worstSteps = (n: number): number =>
    Math.max(...[n, 1.5 * n, 2 * n - 2, 2 * n - 1].map((count) => stepsToCount(stem, count)));
  return growthsAre([worstSteps], SIZES);
};
