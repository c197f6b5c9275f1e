import assert from 'node:assert/strict';

import { type Proof, wordsAre } from '@/content/kit';
import { printedBy, turnsDrawn } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  assert.equal(
    printedBy(stem.code[0], { root }, 'walk(root)').join(' '),
    stem.match(/prints ([A-Z ]+)\./),
  );

  const moved = stem.code[0].replace(/( +console.*\n)(.*\n.*\n)/, '$2$1');
  const printed = printedBy(moved, { root }, 'walk(root)');
  assert.deepEqual(turnsDrawn(explanation), printed);
  return wordsAre(...printed);
};
