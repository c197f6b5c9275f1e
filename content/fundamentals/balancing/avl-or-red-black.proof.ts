import assert from 'node:assert/strict';

import { height, node, type Proof, range, type Tree, type TreeNode, wordsAre } from '@/content/kit';
import { avlOf, rebalance, sparsestAvl, tallestAvlHeight } from '@/content/reference/avl';
import { isRedBlack, RedBlackTree, toColoured } from '@/content/reference/red-black';
import { seededRandom, shuffled } from '@/study/random';

function redBlackOf(keys: number[]): RedBlackTree {
  const built = new RedBlackTree();
  keys.forEach((key) => built.insert(key));
  return built;
}

/** Deleting from the short side of the sparsest tree is AVL's worst case. */
function avlRepairs(treeHeight: number): number {
  let repairs = 0;
  const withoutLargest = ({ val, left, right }: TreeNode): Tree => {
    if (!right) return left;
    const shrunk = node(val, left, withoutLargest(right));
    const repaired = rebalance(shrunk);
    if (repaired !== shrunk) repairs += 1;
    return repaired;
  };
  withoutLargest(sparsestAvl(treeHeight)!);
  return repairs;
}

function mostRedBlackRotations(count: number): number {
  const random = seededRandom('red-black rotations');
  const subject = new RedBlackTree();
  const costs = (['insert', 'delete'] as const).flatMap((update) =>
    shuffled(range(1, count), random).map((key, step) => {
      subject.rotations = 0;
      subject[update](key);
      if (step === count / 2) assert.ok(isRedBlack(subject.root));
      return subject.rotations;
    }),
  );
  assert.equal(subject.root, null);
  return Math.max(...costs);
}

export const proof: Proof = ({ explanation }) => {
  assert.deepEqual(explanation.binary(0), avlOf(range(1, 6)));
  assert.deepEqual(toColoured(explanation.drawn[1]), redBlackOf(range(1, 6)).root);

  const avlIsLower = [50, 200, 800].every(
    (count) => tallestAvlHeight(count) < height(redBlackOf(range(1, count)).root),
  );
  const isCapped = (costs: number[]): boolean => costs.every((cost) => cost <= 3);
  const capped = [
    ...(isCapped([4, 8, 12].map(avlRepairs)) ? ['AVL'] : []),
    ...(isCapped([50, 200, 800].map(mostRedBlackRotations)) ? ['redblack'] : []),
  ];
  const judge = wordsAre(
    avlIsLower ? 'AVL' : 'redblack',
    'for',
    'Reader',
    ...capped,
    'for',
    'Writer',
  );
  return (option) => judge(option.replace(/red-black/gi, 'redblack'));
};
