import assert from 'node:assert/strict';

import {
  ascending,
  claims,
  levels,
  pathTo,
  preorder,
  type Proof,
  range,
  same,
  values,
} from '@/content/kit';
import { heapArray, heapTree, isMinHeapOf, minHeaps } from '@/content/reference/heap';

type Rule = (heap: number[]) => boolean;

const pathsGrow: Rule = (heap) =>
  heap
    .map((key) => values(pathTo(heapTree(heap), key)))
    .every((path) => same(path, ascending(path)));

const siblingsInOrder: Rule = (heap) =>
  preorder(heapTree(heap)).every(({ left, right }) => !left || !right || left.val < right.val);

const levelsInOrder: Rule = (heap) =>
  same(
    levels(heapTree(heap)).flatMap((row) => ascending(values(row))),
    ascending(heap),
  );

const largestIsLast: Rule = (heap) => heap.at(-1) === Math.max(...heap);

export const proof: Proof = ({ stem, explanation }) => {
  const counterexample = heapArray(explanation.binary());
  assert(isMinHeapOf(counterexample, heapArray(stem.binary())));
  assert(![siblingsInOrder, levelsInOrder, largestIsLast].some((rule) => rule(counterexample)));

  const heaps = range(1, 7).flatMap(minHeaps);
  return claims({
    'left child': heaps.every(siblingsInOrder),
    'each path': heaps.every(pathsGrow),
    'deeper key': heaps.every(levelsInOrder),
    'last leaf': heaps.every(largestIsLast),
  });
};
