import assert from 'node:assert/strict';

import { printedBy, type Proof, turnsDrawn, wordsAre } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const printed = printedBy(stem.code[0], { root: stem.general() }, 'walk(root)');
  assert.deepEqual(turnsDrawn(explanation), printed);
  return wordsAre(...printed);
};
