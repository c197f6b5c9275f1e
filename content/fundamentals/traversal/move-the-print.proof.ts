import assert from 'node:assert/strict';

import { edited, printedBy, type Proof, turnsDrawn, wordsAre } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  assert.equal(
    printedBy(stem.code[0], { root }, 'walk(root)').join(' '),
    stem.match(/prints ([A-Z ]+)\./),
  );

  const moved = edited(stem.code[0], /( +console.*\n)(.*\n.*\n)/, '$2$1');
  const printed = printedBy(moved, { root }, 'walk(root)');
  assert.deepEqual(turnsDrawn(explanation), printed);
  return wordsAre(...printed);
};
