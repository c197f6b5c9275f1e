import assert from 'node:assert/strict';

import { type Proof, wordsAre } from '@/content/kit';
import { printedBy, turnsDrawn } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  const printed = printedBy(stem.code[0], { root: stem.general() }, 'walk(root)');
  assert.deepEqual(turnsDrawn(explanation), printed);
  return wordsAre(...printed);
};
