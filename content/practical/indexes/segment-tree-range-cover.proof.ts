import assert from 'node:assert/strict';

import { highlightedLabels, numbersAre, type Proof, range, same, subsets } from '@/content/kit';
import { endsOf, labelOf, segmentsOf, toSegments } from '@/content/reference/segment-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const wanted = range(...endsOf(stem.match(/the range (\d+\.\.\d+)/)));
  // Without subtraction, a node that sticks out of the range can never help.
  const inside = segmentsOf(toSegments(stem.drawn[0])).filter(
    ({ lo, hi }) => wanted.includes(lo) && wanted.includes(hi),
  );
  const [smallest] = subsets(inside)
    .filter((chosen) => {
      const covered = chosen.flatMap(({ lo, hi }) => range(lo, hi));
      return same(covered, wanted);
    })
    .sort((first, second) => first.length - second.length);

  assert.deepEqual(highlightedLabels(explanation.drawn[0]), smallest.map(labelOf));
  return numbersAre(smallest.length);
};
