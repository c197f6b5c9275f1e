import assert from 'node:assert/strict';

import { find, numbersIn, type Proof, shapes, type Tree } from '@/content/kit';
import { labelledInPreorder, printedBy } from '@/content/reference/traversal';
import { nodesOf } from '@/study/diagram/parse';

export const proof: Proof = ({ stem, explanation }) => {
  const saved = stem.match(/prints:\n(.+)/);
  const save = (root: Tree): string => printedBy(stem.code[0], { root }, 'save(root)').join(' ');
  const labels = numbersIn(saved);
  const fitting = shapes(labels.length)
    .map((shape) => labelledInPreorder(shape, labels))
    .filter((root) => save(root) === saved);
  assert.equal(fitting.length, 1);
  assert.equal(
    nodesOf(explanation.drawn[0])
      .map(({ keys }) => keys[0])
      .join(' '),
    saved,
  );

  const target = Number(stem.match(/that tree is (\d+)/));
  return (option) => {
    const parent = find(fitting[0], numbersIn(option)[0]);
    return (option.includes('left') ? parent.left : parent.right)?.val === target;
  };
};
