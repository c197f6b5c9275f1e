import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { blackCounts, isRedBlack, toColoured } from '@/content/reference/red-black';

export const proof: Proof = ({ stem }) => {
  const root = toColoured(stem.drawn[0]);
  assert.ok(isRedBlack(root));
  // Counting from the children skips the root, and the extra one is the NIL.
  const heights = [root.left, root.right].flatMap(blackCounts).map((count) => count + 1);
  return numbersAre(...new Set(heights));
};
