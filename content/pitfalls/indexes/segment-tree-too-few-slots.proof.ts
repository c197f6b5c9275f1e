import assert from 'node:assert/strict';

import { edited, evaluate, numbersAre, numbersIn, type Proof, range, sum } from '@/content/kit';
import { buildSegments, endsOf, toSegments } from '@/content/reference/segment-tree';
import { nodesOf } from '@/study/diagram/parse';

type Build = (slot: number, lo: number, hi: number) => void;

/** Builds the tree of the items 1 to `count`, and gives its slots. */
function slotsFor(code: string, count: number): Int32Array {
  const scope = { a: range(1, count) };
  const [slots, build] = evaluate<[Int32Array, Build]>(code, '[t, build]', scope);
  build(1, 0, count - 1);
  return slots;
}

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/of (\d+) items/);
  assert.deepEqual(toSegments(stem.drawn[0]), buildSegments(new Array<number>(count).fill(0)));

  const [buggy] = stem.code;
  const fixed = edited(buggy, /^.*/, explanation.code[0]);
  const works = (code: string, size: number): boolean =>
    slotsFor(code, size)[1] === sum(range(1, size));
  assert(!works(buggy, count));
  assert(numbersIn(explanation.match(/Tests with (.+?) items/)).every((n) => works(buggy, n)));
  assert(range(1, 70).every((size) => works(fixed, size)));

  const roomy = slotsFor(fixed, count);
  for (const { keys, note } of nodesOf(explanation.drawn[0])) {
    const [lo, hi] = endsOf(keys[0]);
    assert.equal(roomy[Number(note)], sum(range(lo + 1, hi + 1)));
  }

  // The items are positive, so a slot was written exactly when it is not 0.
  const pastTheEnd = range(slotsFor(buggy, count).length, roomy.length - 1);
  const overrun = pastTheEnd.filter((slot) => roomy[slot] !== 0);
  return (option) =>
    option.startsWith('None') ? overrun.length === 0 : numbersAre(...overrun)(option);
};
