import assert from 'node:assert/strict';

import { highlightedNodes, numbersAre, numbersIn, type Proof } from '@/content/kit';
import type { DiagramNode } from '@/study/diagram/parse';

interface Interval {
  lo: number;
  hi: number;
  max: number;
  left: Interval | null;
  right: Interval | null;
}
type Search = (root: Interval, lo: number, hi: number) => Interval | null;

function toIntervals(drawn: DiagramNode): Interval {
  const [lo, hi] = numbersIn(drawn.keys[0]);
  const [left = null, right = null] = drawn.children.map((child) => child && toIntervals(child));
  const max = Math.max(hi, left?.max ?? hi, right?.max ?? hi);
  assert.equal(drawn.note, `max ${max}`);
  return { lo, hi, max, left, right };
}

export const proof: Proof = ({ stem, explanation }) => {
  const [lo, hi] = numbersIn(stem.match(/search\(root, (.+?)\)/));
  const found = stem.run<Search>('search')(toIntervals(stem.drawn[0]), lo, hi);
  const ends = found ? [found.lo, found.hi] : [];

  const path = highlightedNodes(explanation.drawn[0]);
  assert.deepEqual(numbersIn(path[path.length - 1].keys[0]), ends);
  return numbersAre(...ends);
};
