import assert from 'node:assert/strict';

import { claims, numbersIn, type Proof, range, sum } from '@/content/kit';

type Combine = (first: number, second: number) => number;

function gcd(first: number, second: number): number {
  return second === 0 ? first : gcd(second, first % second);
}

const OPERATIONS: Record<string, Combine> = {
  Minimum: Math.min,
  'Bitwise OR': (first, second) => first | second,
  'Greatest common divisor': gcd,
  'Bitwise XOR': (first, second) => first ^ second,
};

/**
 * The operations are associative, so the items before the range and those inside it each act as
 * one number. A formula exists unless two ranges that differ share both their prefixes.
 */
function prefixesSuffice(combine: Combine): boolean {
  const numbers = range(1, 31);
  return numbers.every(
    (before) => new Set(numbers.map((inside) => combine(before, inside))).size === numbers.length,
  );
}

export const proof: Proof = ({ stem, explanation }) => {
  const prefix = (last: number): number => sum(range(1, last));
  assert.equal(stem.run<Combine>('rangeSum', { prefix })(3, 6), sum(range(3, 6)));

  const examples = [...explanation.text.matchAll(/^(.+) gives the prefixes (.+)$/gm)];
  assert(examples.length > 0);
  for (const [, name, example] of examples) {
    const [short, long, ...items] = numbersIn(example);
    for (const [first, second] of [items.slice(0, 2), items.slice(2)]) {
      assert.deepEqual([first, OPERATIONS[name](first, second)], [short, long]);
    }
  }

  const truths = Object.entries(OPERATIONS).map(([name, combine]) => [
    name,
    prefixesSuffice(combine),
  ]);
  return claims(Object.fromEntries(truths));
};
