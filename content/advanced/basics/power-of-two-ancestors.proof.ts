import assert from 'node:assert/strict';

import { numbersAre, numbersIn, type Proof, range, values } from '@/content/kit';
import { allNodes } from '@/content/reference/rooted-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const [start, distance] = numbersIn(stem.match(/does climb\((.+)\) jump/));

  // Each entry records being read, which shows the jumps without changing the stem's code.
  const landings: number[] = [];
  const up = range(0, start).map(
    (from) =>
      new Proxy([], {
        get: (_: never[], column: string): number => {
          const ancestor = from - 2 ** Number(column);
          landings.push(ancestor);
          return ancestor;
        },
      }),
  );
  const climb = stem.run<(from: number, edges: number) => number>('climb', { up });

  assert.equal(climb(start, distance), start - distance);
  assert.deepEqual(values(allNodes(explanation.general<number>())).reverse(), [start, ...landings]);
  return numbersAre(...landings);
};
