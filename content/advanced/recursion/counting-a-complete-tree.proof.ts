import assert from 'node:assert/strict';

import { type Passage, type Proof, type Tree } from '@/content/kit';
import { assertNotes } from '@/content/reference/recursive-calls';

type Side = 'left' | 'right';

const GROWTH: Record<string, (n: number) => number> = {
  'Θ(log n)': (n) => Math.log2(n),
  'Θ(log² n)': (n) => Math.log2(n) ** 2,
  'Θ(n)': (n) => n,
  'Θ(n log n)': (n) => n * Math.log2(n),
};
const SIZES = [2 ** 8, 2 ** 12, 2 ** 16, 2 ** 20];
/** How far steps ÷ growth may drift across the sizes. A missing log factor drifts by over 2. */
const MOST_DRIFT = 1.5;

/** Nodes are made on demand, so that a tree of a million nodes costs nothing to build. */
function completeTree(count: number, position = 1): Tree {
  if (position > count) return null;
  return {
    val: position,
    get left(): Tree {
      return completeTree(count, 2 * position);
    },
    get right(): Tree {
      return completeTree(count, 2 * position + 1);
    },
  };
}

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
  const worstSteps = SIZES.map((n) =>
    Math.max(...[n, 1.5 * n, 2 * n - 2, 2 * n - 1].map((count) => stepsToCount(stem, count))),
  );
  return (option) => {
    const ratios = SIZES.map((n, index) => worstSteps[index] / GROWTH[option](n));
    return Math.max(...ratios) / Math.min(...ratios) < MOST_DRIFT;
  };
};
