import assert from 'node:assert/strict';

import { callsOf, preorder, type Proof, type Tree, values } from '@/content/kit';

type Pair = [Tree, Tree];

export const proof: Proof = ({ stem }) => {
  const [p, q] = [stem.binary(0), stem.binary(1)];
  assert.deepEqual(values(preorder(p)), values(preorder(q)));

  const calls = callsOf<Pair, boolean>(stem, 'same', [p, q]);
  const failing = calls.find(({ result }) => !result);
  const pair = failing?.args.map((side) => (side ? side.val : 'null')).join(' and ');
  return (option) => (option.startsWith('None') ? !failing : option === `The call on ${pair}`);
};
