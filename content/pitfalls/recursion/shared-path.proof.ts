import assert from 'node:assert/strict';

import {
  isLeaf,
  type Passage,
  pathTo,
  preorder,
  printedBy,
  type Proof,
  values,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const shownBy = ({ code }: Passage): string[] => printedBy(code[0], { root }, 'show(root, [])');
  const truePaths = preorder(root)
    .filter(isLeaf)
    .map((leaf) => values(pathTo(root, leaf.val)).join(' '));
  const printed = shownBy(stem);

  assert.deepEqual(shownBy(explanation), truePaths);
  assert.notDeepEqual(printed, truePaths);
  assert.deepEqual(explanation.inline, printed);
  return (option) => option === printed.at(-1);
};
