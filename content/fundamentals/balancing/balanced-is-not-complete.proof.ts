import assert from 'node:assert/strict';

import { assertEveryNote, claims, height, isComplete, type Proof, shapesUpTo } from '@/content/kit';
import { isAvl } from '@/content/reference/avl';

export const proof: Proof = ({ stem }) => {
  const root = stem.binary();
  assertEveryNote(stem.drawn[0], root, height);
  assert.ok(shapesUpTo(6).filter(isComplete).every(isAvl));

  const [balanced, complete] = [isAvl(root), isComplete(root)];
  return claims({
    'Balanced and complete': balanced && complete,
    'Balanced but not': balanced && !complete,
    'Complete but not': !balanced && complete,
    Neither: !balanced && !complete,
  });
};
