import { isDeepStrictEqual } from 'node:util';

export function same(actual: unknown, expected: unknown): boolean {
  // Through JSON, so that class instances equal plain objects with the same fields.
  const [left, right] = [actual, expected].map((value) => JSON.parse(JSON.stringify([value])));
  return isDeepStrictEqual(left, right);
}
