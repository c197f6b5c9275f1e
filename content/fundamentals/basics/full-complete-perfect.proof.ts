import assert from 'node:assert/strict';

import { children, isComplete, levels, preorder, type Proof, same, type Tree } from '@/content/kit';

function wordsFor(root: Tree<string>): string[] {
  const fits = {
    full: preorder(root).every((parent) => children(parent).length !== 1),
    complete: isComplete(root),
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
