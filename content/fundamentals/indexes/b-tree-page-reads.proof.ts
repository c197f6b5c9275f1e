import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { descend, toBTree } from '@/content/reference/b-tree';

export const proof: Proof = ({ stem }) => {
  const figure = (pattern: RegExp): number => Number(stem.match(pattern).replace(/,/g, ''));
  assert.equal(descend(toBTree(stem.drawn[0]), 0).length, figure(/at most (\d+) pages/));

  const keysPerNode = figure(/has (\d+) keys/);
  const childrenPerNode = figure(/has (\d+) children/);
  let keysLeft = figure(/holds ([\d,]+) keys/);
  let levelCount = 0;
  for (let nodes = 1; keysLeft > 0; nodes *= childrenPerNode) {
    keysLeft -= nodes * keysPerNode;
    levelCount += 1;
  }
  assert.equal(keysLeft, 0, 'the keys fill whole levels');
  return (option) => numbersAre(levelCount)(option.replace(/,/g, ''));
};
