import assert from 'node:assert/strict';

import { numbersAre, type Proof, withoutCommas } from '@/content/kit';
import { descend, toBTree } from '@/content/reference/b-tree';

export const proof: Proof = ({ stem }) => {
  assert.equal(descend(toBTree(stem.drawn[0]), 0).length, stem.number(/at most (\d+) pages/));

  const keysPerNode = stem.number(/has (\d+) keys/);
  const childrenPerNode = stem.number(/has (\d+) children/);
  let keysLeft = stem.number(/holds ([\d,]+) keys/);
  let levelCount = 0;
  for (let nodes = 1; keysLeft > 0; nodes *= childrenPerNode) {
    keysLeft -= nodes * keysPerNode;
    levelCount += 1;
  }
  assert.equal(keysLeft, 0, 'the keys fill whole levels');
  return (option) => numbersAre(levelCount)(withoutCommas(option));
};
