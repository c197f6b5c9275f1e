import assert from 'node:assert/strict';

import { numbersIn, type Proof, range, subsets } from '@/content/kit';
import { distancesFrom, type Edge } from '@/content/reference/rooted-tree';

type IsTree = (count: number, edges: Edge<number>[]) => boolean;

/** By a definition that counts no edges: connected, and no longer so if any edge is removed. */
const isReallyTree: IsTree = (count, edges) => {
  const connects = (kept: Edge<number>[]): boolean => distancesFrom(0, kept).size === count;
  return connects(edges) && edges.every((cut) => !connects(edges.filter((edge) => edge !== cut)));
};

function everyGraph(count: number): Edge<number>[][] {
  return subsets(
    range(0, count - 1).flatMap((low) =>
      range(low + 1, count - 1).map((high): Edge<number> => [low, high]),
    ),
  );
}

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/n = (\d+)/);
  const buggy = stem.run<IsTree>('isTree');
  const fixed = explanation.run<IsTree>('isTree');
  for (const edges of everyGraph(count)) {
    assert.equal(fixed(count, edges), isReallyTree(count, edges));
  }

  return (option) => {
    const edges = option.split(',').map((edge) => numbersIn(edge) as Edge<number>);
    return buggy(count, edges) !== isReallyTree(count, edges);
  };
};
