import assert from 'node:assert/strict';

import { assertNotes, completes, preorder, type Proof, type Tree, values } from '@/content/kit';

type Product = (root: Tree) => number;

function productOf(root: Tree): number {
  return values(preorder(root)).reduce((product, value) => product * value, 1);
}

export const proof: Proof = ({ stem, explanation }) => {
  assert.equal(productOf(stem.binary()), stem.number(/giving (\d+)/));
  assertNotes(explanation.drawn[0], stem.binary(), productOf);
  return completes<Product>(stem, 'product', (product, root) => product(root) === productOf(root));
};
