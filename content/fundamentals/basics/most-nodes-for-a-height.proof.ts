import assert from 'node:assert/strict';

import { height, node, numbersAre, type Proof, size, type Tree } from '@/content/kit';

/** Takes every place down to the given depth, so no node can be added. */
function filledTo(depth: number): Tree {
  return depth < 0 ? null : node(0, filledTo(depth - 1), filledTo(depth - 1));
}

export const proof: Proof = ({ stem }) => {
  const example = stem.binary<string>();
  assert.equal(height(example), stem.number(/has height (\d+)/));
  assert.equal(size(example), size(filledTo(height(example))));

  const wanted = stem.number(/of height (\d+)/);
  const largest = filledTo(wanted);
  assert.equal(height(largest), wanted);
  return numbersAre(size(largest));
};
