import assert from 'node:assert/strict';

import { children, levels, preorder, type Proof, same, size, type Tree } from '@/content/kit';

/** Each node's place, when all places are numbered level by level from the left. */
function places(root: Tree<string>, place: number): number[] {
  if (!root) return [];
  return [place, ...places(root.left, 2 * place + 1), ...places(root.right, 2 * place + 2)];
}

function wordsFor(root: Tree<string>): string[] {
  const fits = {
    full: preorder(root).every((parent) => children(parent).length !== 1),
    complete: places(root, 0).every((place) => place < size(root)),
    perfect: levels(root).every((level, depth) => level.length === 2 ** depth),
  };
  return Object.entries(fits).flatMap(([word, holds]) => (holds ? [word] : []));
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  assert.deepEqual(explanation.binary(0), root);
  assert.deepEqual(wordsFor(explanation.binary<string>(1)), ['full', 'complete']);
  return (option) =>
    same(option.toLowerCase().match(/full|complete|perfect/g) ?? [], wordsFor(root));
};
