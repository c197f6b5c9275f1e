import assert from 'node:assert/strict';

import { bstOf, numbersIn, type Proof, same } from '@/content/kit';
import { searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const target = Number(stem.match(/search for (\d+)/));
  return (option) => {
    // Inserting the keys of a real search path in order rebuilds exactly that path.
    const log = numbersIn(option);
    const possible = same(searchPath(bstOf(log), target), log);
    if (possible) assert.deepEqual(explanation.binary(), bstOf(log));
    return possible;
  };
};
