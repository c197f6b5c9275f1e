import assert from 'node:assert/strict';

import { evaluate, node, numbersIn, type Proof, type Tree } from '@/content/kit';
import { isBst } from '@/content/reference/bst';

type Validator = (root: Tree) => boolean;

export const proof: Proof = ({ stem, explanation }) => {
  const buggy = stem.run<Validator>('valid');
  const fixed = evaluate<Validator>(explanation.code[0], 'valid', { fits: stem.run('fits') });
  const extremes = numbersIn(stem.match(/from (\S+ to \d+)/)).map((key) => node(key));
  for (const root of [explanation.binary(), ...extremes]) {
    assert(isBst(root) && !buggy(root) && fixed(root));
  }
  return (option) => {
    const [top, child] = numbersIn(option);
    const root = option.includes('left') ? node(top, node(child)) : node(top, null, node(child));
    assert.equal(fixed(root), isBst(root));
    return buggy(root) !== isBst(root);
  };
};
