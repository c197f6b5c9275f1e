import assert from 'node:assert/strict';

import { numbersAre, type Proof, range } from '@/content/kit';
import { allNodes, generalHeight } from '@/content/reference/rooted-tree';

interface Root {
  size: number;
  parent: Root | null;
}

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/with (\d+) separate nodes/);
  const union = stem.run<(a: Root, b: Root) => void>('union');

  // Taller parts never make a shorter tree, so only the tallest tree of each size matters.
  const tallest = [-1, 0];
  for (const total of range(2, count)) {
    const heights = range(1, total - 1).map((part) => {
      const a: Root = { size: part, parent: null };
      const b: Root = { size: total - part, parent: null };
      union(a, b);
      const [top, sunk] = a.parent === null ? [a, b] : [b, a];
      assert.equal(sunk.parent, top);
      assert.equal(top.size, total);
      return Math.max(tallest[total - sunk.size], tallest[sunk.size] + 1);
    });
    tallest[total] = Math.max(...heights);
  }

  const greatest = Math.max(...tallest);
  const drawn = explanation.general();
  assert.equal(generalHeight(drawn), greatest);
  assert.equal(allNodes(drawn).length, tallest.indexOf(greatest));
  return numbersAre(greatest);
};
