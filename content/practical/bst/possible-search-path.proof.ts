import assert from 'node:assert/strict';

import { numbersIn, type Proof, same } from '@/content/kit';
import { bstOf, searchPath } from '@/content/reference/bst';

export const proof: Proof = ({ stem, explanation }) => {
  const target = stem.number(/search for (\d+)/);
  return (option) => {
    // Inserting the keys of a real search path in order rebuilds exactly that path.
    const log = numbersIn(option);
    const possible = same(searchPath(bstOf(log), target), log);
    if (possible) assert.deepEqual(explanation.binary(), bstOf(log));
    return possible;
  };
};
