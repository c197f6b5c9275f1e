import assert from 'node:assert/strict';

import { levels, permutations, type Proof, range, same, sum, type Tree } from '@/content/kit';
import { bstOf } from '@/content/reference/bst';

/** Exact: each key is the root equally often, and every other node lies one edge below it. */
function expectedDepth(count: number): number {
  let totalDepth = 0;
  let smallerTotals = 0;
  for (let nodes = 1; nodes <= count; nodes += 1) {
    smallerTotals += totalDepth;
    totalDepth = nodes - 1 + (2 * smallerTotals) / nodes;
  }
  return totalDepth / count;
}

function everyBuild(count: number): Tree[] {
  return permutations(range(1, count)).map(bstOf);
}

function totalDepthOf(root: Tree): number {
  return sum(levels(root).map((row, depth) => row.length * depth));
}

export const proof: Proof = ({ stem, explanation }) => {
  // The recurrence must agree with trying every insertion order.
  for (const count of range(1, 5)) {
    const builds = everyBuild(count);
    const average = sum(builds.map(totalDepthOf)) / builds.length / count;
    assert(Math.abs(average - expectedDepth(count)) < 1e-9);
  }
  const ordersBuilding = (index: number): number =>
    everyBuild(3).filter((built) => same(built, explanation.binary(index))).length;
  assert.deepEqual([0, 1].map(ordersBuilding), [2, 1]);

  const count = stem.number(/shuffle ([\d,]+)/);
  const depth = Math.round(expectedDepth(count));
  return (option) => Number(option.replace(/\D/g, '')) === depth;
};
