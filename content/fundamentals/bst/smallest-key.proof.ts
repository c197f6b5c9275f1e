import assert from 'node:assert/strict';

import {
  claims,
  isBst,
  node,
  permutations,
  preorder,
  type Proof,
  range,
  same,
  type Tree,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const shape = stem.binary<string>();
  const names = values(preorder(shape));
  const filled = (named: Tree<string>, keys: number[]): Tree =>
    named &&
    node(keys[names.indexOf(named.val)], filled(named.left, keys), filled(named.right, keys));

  const holders = permutations(range(1, names.length))
    .filter((keys) => isBst(filled(shape, keys)))
    .map((keys) => names[keys.indexOf(1)]);

  const example = explanation.binary();
  assert(isBst(example) && same(example, filled(shape, values(preorder(example)))));
  return claims({
    ...Object.fromEntries(
      names.map((name) => [`Node ${name}`, holders.every((holder) => holder === name)]),
    ),
    depends: new Set(holders).size > 1,
  });
};
