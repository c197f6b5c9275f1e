import assert from 'node:assert/strict';

import {
  errorOf,
  node,
  numbersIn,
  type Passage,
  type Proof,
  range,
  type Tree,
} from '@/content/kit';
import { wrapped } from '@/content/reference/recursive-calls';

type Size = (root: Tree) => number;

function chainOf(count: number): Tree {
  return range(1, count).reduce<Tree>((below, val) => node(val, below), null);
}

function perfectOf(count: number): Tree {
  if (count === 0) return null;
  const half = perfectOf(Math.floor(count / 2));
  return node(count, half, half);
}

/** The tree that an option describes, and its number of nodes. */
function described(option: string): { root: Tree; count: number } {
  const [count] = numbersIn(option.replace(',', ''));
  if (option.includes('perfect')) return { root: perfectOf(count), count };
  if (option.includes('two')) {
    return { root: node(0, chainOf(count), chainOf(count)), count: 2 * count + 1 };
  }
  return { root: chainOf(count), count };
}

/** The passage's `size`, on a call stack that holds only `room` calls. */
function withStackLimit(passage: Passage, room: number): Size {
  let depth = 0;
  return wrapped<Size>(passage, 'size', (original) => (root) => {
    depth += 1;
    if (depth > room) throw new RangeError('stack overflow');
    const result = original(root);
    depth -= 1;
    return result;
  });
}

export const proof: Proof = ({ stem, explanation }) => {
  const room = Number(stem.match(/room for ([\d,]+)/).replace(',', ''));
  return (option) => {
    const { root, count } = described(option);
    assert.equal(withStackLimit(explanation, room)(root), count);
    return errorOf(() => withStackLimit(stem, room)(root)) === 'RangeError';
  };
};
