import { assertEveryNote, height, numbersAre, type Proof } from '@/content/kit';
import { unbalancedKeys } from '@/content/reference/avl';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary();
  assertEveryNote(explanation.drawn[0], root, height);
  // "Yes" names no node, so it is right only if no node fails.
  return numbersAre(...unbalancedKeys(root));
};
