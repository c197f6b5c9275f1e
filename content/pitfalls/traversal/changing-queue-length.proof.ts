import assert from 'node:assert/strict';

import { printedBy, type Proof, values } from '@/content/kit';
import { generalLevels } from '@/content/reference/rooted-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.general();
  const trueRows = generalLevels(root).map(values);
  assert.deepEqual(printedBy(explanation.code[0], { root }), trueRows);

  const rows = printedBy<string[]>(stem.code[0], { root });
  assert.notDeepEqual(rows, trueRows);
  return (option) => option === rows.map((row) => `[${row.join(' ')}]`).join(' ');
};
