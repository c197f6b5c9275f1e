import assert from 'node:assert/strict';

import {
  assertNotes,
  isLeaf,
  levels,
  numbersAre,
  type Proof,
  shapesUpTo,
  type Tree,
} from '@/content/kit';

type Shortest = (root: Tree<unknown>) => number;

function nodesToNearestLeaf(root: Tree<unknown>): number {
  return levels(root).findIndex((level) => level.some(isLeaf)) + 1;
}

export const proof: Proof = ({ stem, explanation }) => {
  const [buggy, fixed] = [stem, explanation].map((passage) => passage.run<Shortest>('shortest'));
  const root = stem.binary<string>();
  for (const each of [root, null, ...shapesUpTo(6)]) {
    assert.equal(fixed(each), nodesToNearestLeaf(each));
  }
  assert.notEqual(buggy(root), nodesToNearestLeaf(root));
  assertNotes(explanation.drawn[0], root, buggy);
  return numbersAre(buggy(root), nodesToNearestLeaf(root));
};
