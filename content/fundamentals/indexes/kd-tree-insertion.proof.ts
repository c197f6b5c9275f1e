import assert from 'node:assert/strict';

import { numbersIn, placeOf, type Proof } from '@/content/kit';
import { kdInsert, kdTreeOf, pointsOf, toPoints } from '@/content/reference/kd-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const before = toPoints(stem.binary<string>());
  assert.deepEqual(kdTreeOf(pointsOf(before)), before);

  const point = numbersIn(stem.match(/the point \((.+?)\)/));
  const after = kdInsert(before, point);
  assert.deepEqual(toPoints(explanation.binary<string>()), after);

  return placeOf(after, point);
};
