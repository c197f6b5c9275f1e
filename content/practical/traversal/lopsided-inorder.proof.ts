import assert from 'node:assert/strict';

import { numbersAre, printedBy, type Proof, turnsDrawn } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const printed = printedBy<number>(stem.code[0], { root: stem.binary() }, 'inorder(root)');
  assert.deepEqual(turnsDrawn(explanation).map(Number), printed);
  return numbersAre(...printed);
};
