import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, range } from '@/content/kit';
import {
  buildSegments,
  labelOf,
  type Segment,
  segmentsOf,
  toSegments,
} from '@/content/reference/segment-tree';

type Add = (root: Segment, lo: number, hi: number, amount: number) => void;

export const proof: Proof = ({ stem, explanation }) => {
  let pushes = 0;
  const pushTag = (parent: Segment): void => {
    pushes += 1;
    for (const child of [parent.left, parent.right]) {
      assert(child);
      child.sum += parent.tag * child.size;
      child.tag += parent.tag;
    }
    parent.tag = 0;
  };
  const add = stem.run<Add>('add', { pushTag });

  // Each push stands for two calls, so few pushes per level mean logarithmic work.
  for (const height of range(3, 9)) {
    const count = 2 ** height;
    pushes = 0;
    add(buildSegments(range(1, count)), 1, count - 2, 1);
    assert(pushes <= 2 * height);
  }

  const root = toSegments(stem.drawn[0]);
  const [lo, hi, amount] = numbersIn(stem.match(/add\(root, (.+?)\)/));
  add(root, lo, hi, amount);
  assert.deepEqual(toSegments(explanation.drawn[0]), root);

  const stored = new Map(segmentsOf(root).map((segment) => [labelOf(segment), segment.sum]));
  const asked = stem.match(/stored in (.+), in that order/).split(/, | and /);
  return numbersAre(...asked.map((label) => stored.get(label) ?? NaN));
};
