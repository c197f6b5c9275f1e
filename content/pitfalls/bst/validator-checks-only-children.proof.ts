import assert from 'node:assert/strict';

import { find, permutations, type Proof, range, type Tree, treesWithPreorder } from '@/content/kit';
import { isBst } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const buggy = stem.run<(root: Tree) => boolean>('valid');
  const fixed = explanation.run<(root: Tree, lo: number, hi: number) => boolean>('valid');
  for (const root of permutations(range(1, 4)).flatMap(treesWithPreorder)) {
    assert.equal(fixed(root, -Infinity, Infinity), isBst(root));
  }
  return (option) => {
    const drawn = stem.binary<number | string>();
    find(drawn, 'X').val = Number(option);
    const root = drawn as Tree;
    assert.equal(fixed(root, -Infinity, Infinity), isBst(root));
    return buggy(root) !== isBst(root);
  };
};
