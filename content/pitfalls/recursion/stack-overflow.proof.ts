import assert from 'node:assert/strict';

import {
  errorOf,
  leftChain,
  node,
  numbersIn,
  type Passage,
  type Proof,
  runWrapped,
  type Tree,
  withoutCommas,
} from '@/content/kit';

type Size = (root: Tree) => number;

/** Both halves are one object, since this walk visits every node and `completeTree` would be slow. */
function perfectOf(count: number): Tree {
  if (count === 0) return null;
  const half = perfectOf(Math.floor(count / 2));
  return node(count, half, half);
}

/** The tree that an option describes, and its number of nodes. */
function described(option: string): { root: Tree; count: number } {
  const [count] = numbersIn(withoutCommas(option));
  if (option.includes('perfect')) return { root: perfectOf(count), count };
  if (option.includes('two')) {
    return { root: node(0, leftChain(count), leftChain(count)), count: 2 * count + 1 };
  }
  return { root: leftChain(count), count };
}

/** The passage's `size`, on a call stack that holds only `room` calls. */
function withStackLimit(passage: Passage, room: number): Size {
  let depth = 0;
  return runWrapped<Size>(passage, 'size', (original) => (root) => {
    depth += 1;
    if (depth > room) throw new RangeError('stack overflow');
    const result = original(root);
    depth -= 1;
    return result;
  });
}

export const proof: Proof = ({ stem, explanation }) => {
  const room = stem.number(/room for ([\d,]+)/);
  return (option) => {
    const { root, count } = described(option);
    assert.equal(withStackLimit(explanation, room)(root), count);
    return errorOf(() => withStackLimit(stem, room)(root)) === 'RangeError';
  };
};
