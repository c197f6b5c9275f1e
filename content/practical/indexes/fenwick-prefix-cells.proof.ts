import assert from 'node:assert/strict';

import { highlightedKeys, numbersAre, type Proof, range, sum, watchReads } from '@/content/kit';
import { endsOf } from '@/content/reference/segment-tree';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const prefix = stem.run<(cells: number[], count: number) => number>('prefix');
  const count = stem.number(/prefix\(cells, (\d+)\)/);

  // Item i is 2^i, so a total shows exactly which items went into it.
  const totalOf = (lo: number, hi: number): number => sum(range(lo, hi).map((item) => 2 ** item));
  const [, ...drawnCells] = nodesOf(explanation.drawn[0]);
  const cells = [0];
  for (const { keys, note } of drawnCells) cells[Number(keys[0])] = totalOf(...endsOf(note ?? ''));
  for (const last of range(1, count)) assert.equal(prefix(cells, last), totalOf(1, last));

  const { watched, reads } = watchReads(cells);
  prefix(watched, count);

  assert.deepEqual(highlightedKeys(explanation.drawn[0]).reverse(), reads);
  return numbersAre(...reads);
};
