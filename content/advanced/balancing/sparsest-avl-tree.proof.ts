import assert from 'node:assert/strict';

import {
  height,
  numbersAre,
  preorder,
  type Proof,
  range,
  shapesUpTo,
  size,
  values,
} from '@/content/kit';
import { isAvl, sparsestAvl } from '@/content/reference/avl';

/** Tries every height that the rule allows beside the taller subtree. */
function fewestNodes(treeHeight: number): number {
  if (treeHeight < 0) return 0;
  const taller = treeHeight - 1;
  const allowed = range(-1, taller).filter((other) => taller - other <= 1);
  return 1 + fewestNodes(taller) + Math.min(...allowed.map(fewestNodes));
}

export const proof: Proof = ({ stem, explanation }) => {
  // Listing every shape is affordable only up to height 3.
  const smallTrees = shapesUpTo(7).filter(isAvl);
  for (const each of range(0, 3)) {
    const sizes = smallTrees.filter((shape) => height(shape) === each).map(size);
    assert.equal(fewestNodes(each), Math.min(...sizes));
  }
  stem.drawn.forEach((_, index) => {
    const shown = stem.binary(index);
    assert.deepEqual([isAvl(shown), height(shown), size(shown)], [true, index, fewestNodes(index)]);
  });

  const asked = stem.number(/tree of height (\d+)/);
  const drawn = explanation.binary();
  assert.deepEqual([isAvl(drawn), height(drawn), size(drawn)], [true, asked, fewestNodes(asked)]);
  assert.deepEqual(values(preorder(drawn)), preorder(sparsestAvl(asked)).map(size));
  return numbersAre(fewestNodes(asked));
};
