import assert from 'node:assert/strict';

import { claims, height, preorder, type Proof, shapesUpTo, size, type Tree } from '@/content/kit';
import { isAvl } from '@/content/reference/avl';
import { nodesOf } from '@/study/diagram/parse';

/** Numbered as in a heap, a complete tree uses no slot beyond its size. */
function isComplete(root: Tree): boolean {
  const count = size(root);
  const fits = (top: Tree, slot: number): boolean =>
    !top || (slot <= count && fits(top.left, 2 * slot) && fits(top.right, 2 * slot + 1));
  return fits(root, 1);
}

export const proof: Proof = ({ stem }) => {
  const root = stem.binary();
  assert.deepEqual(
    nodesOf(stem.drawn[0]).map(({ note }) => Number(note)),
    preorder(root).map(height),
  );
  assert.ok(shapesUpTo(6).filter(isComplete).every(isAvl));

  const [balanced, complete] = [isAvl(root), isComplete(root)];
  return claims({
    'Balanced and complete': balanced && complete,
    'Balanced but not': balanced && !complete,
    'Complete but not': !balanced && complete,
    Neither: !balanced && !complete,
  });
};
