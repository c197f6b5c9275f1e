import assert from 'node:assert/strict';

import { ascending, numbersIn, permutations, type Proof, range, same } from '@/content/kit';
import { Heap, heapArray, isMinHeapOf, maxFirst, minFirst } from '@/content/reference/heap';

function keptBy(plan: string, stream: readonly number[], count: number): number[] {
  const heap = new Heap(plan.startsWith('Min') ? minFirst : maxFirst);
  const beats = plan.endsWith('larger') ? maxFirst : minFirst;
  for (const score of stream) {
    if (heap.size() === count && beats(score, heap.top())) heap.pop();
    if (heap.size() < count) heap.push(score);
  }
  return ascending(heap.items);
}

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/keep the (\d+) largest/);

  const example = numbersIn(explanation.match(/the stream ([\d, ]+)/));
  assert(isMinHeapOf(heapArray(explanation.binary(0)), example.slice(0, count)));
  const drawn = ascending(heapArray(explanation.binary(1)));
  assert.deepEqual(drawn, keptBy('Min-heap, larger', example, count));
  for (const plan of ['Max-heap, larger', 'Max-heap, smaller', 'Min-heap, smaller']) {
    const quoted = numbersIn(explanation.match(new RegExp(`${plan}(.+)`)));
    assert.deepEqual(quoted, keptBy(plan, example, count));
  }

  const streams = permutations(range(1, count + 2));
  return (plan) =>
    streams.every((stream) => same(keptBy(plan, stream, count), ascending(stream).slice(-count)));
};
