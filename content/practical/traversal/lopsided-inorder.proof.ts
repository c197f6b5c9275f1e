import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { printedBy, turnsDrawn } from '@/content/reference/traversal';

export const proof: Proof = ({ stem, explanation }) => {
  const printed = printedBy<number>(stem.code[0], { root: stem.binary() }, 'inorder(root)');
  assert.deepEqual(turnsDrawn(explanation).map(Number), printed);
  return numbersAre(...printed);
};
