import assert from 'node:assert/strict';

import { find, isBst, type Proof, type Tree } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const buggy = stem.run<(root: Tree) => boolean>('valid');
  const fixed = explanation.run<(root: Tree, lo: number, hi: number) => boolean>('valid');
  return (option) => {
    const drawn = stem.binary<number | string>();
    find(drawn, 'X').val = Number(option);
    const root = drawn as Tree;
    assert.equal(fixed(root, -Infinity, Infinity), isBst(root));
    return buggy(root) !== isBst(root);
  };
};
