import assert from 'node:assert/strict';

import { bstOf, find, numbersIn, type Proof } from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = bstOf(numbersIn(stem.match(/The keys (.+) are inserted/)));
  const key = Number(stem.match(/Where does (\d+)/));
  assert.deepEqual(explanation.binary(), root);
  return (option) => {
    const parent = find(root, numbersIn(option)[0]);
    return parent[option.startsWith('Left') ? 'left' : 'right']?.val === key;
  };
};
