import assert from 'node:assert/strict';

import {
  claims,
  labelledInPreorder,
  permutations,
  preorder,
  type Proof,
  range,
  same,
  values,
} from '@/content/kit';
import { isBst } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const shape = stem.binary<string>();
  const names = values(preorder(shape));

  const holders = permutations(range(1, names.length))
    .filter((keys) => isBst(labelledInPreorder(shape, keys)))
    .map((keys) => names[keys.indexOf(1)]);

  const example = explanation.binary();
  assert(isBst(example) && same(example, labelledInPreorder(shape, values(preorder(example)))));
  return claims({
    ...Object.fromEntries(
      names.map((name) => [`Node ${name}`, holders.every((holder) => holder === name)]),
    ),
    depends: new Set(holders).size > 1,
  });
};
