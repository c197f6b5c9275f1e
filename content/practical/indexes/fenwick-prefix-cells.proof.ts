import assert from 'node:assert/strict';

import { numbersAre, type Proof, range, sum } from '@/content/kit';
import { endsOf } from '@/content/reference/segment-tree';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const prefix = stem.run<(cells: number[], count: number) => number>('prefix');
  const count = Number(stem.match(/prefix\(cells, (\d+)\)/));

  // Item i is 2^i, so a total shows exactly which items went into it.
  const totalOf = (lo: number, hi: number): number => sum(range(lo, hi).map((item) => 2 ** item));
  const [, ...drawnCells] = nodesOf(explanation.drawn[0]);
  const cells = [0];
  for (const { keys, note } of drawnCells) cells[Number(keys[0])] = totalOf(...endsOf(note ?? ''));
  for (const last of range(1, count)) assert.equal(prefix(cells, last), totalOf(1, last));

  const read: number[] = [];
  const watched = new Proxy(cells, {
    get: (target, index) => {
      read.push(Number(index));
      return target[Number(index)];
    },
  });
  prefix(watched, count);

  const highlighted = drawnCells.filter((drawn) => drawn.highlighted);
  assert.deepEqual(highlighted.map(({ keys }) => Number(keys[0])).reverse(), read);
  return numbersAre(...read);
};
