import assert from 'node:assert/strict';

import { isLeaf, type Passage, pathTo, preorder, type Proof, values } from '@/content/kit';
import { printing } from '@/content/reference/recursive-calls';

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.binary<string>();
  const printedBy = (passage: Passage): string[] => {
    const { lines, console } = printing<string>();
    passage.run('show(root, [])', { root, console });
    return lines.flat();
  };
  const truePaths = preorder(root)
    .filter(isLeaf)
    .map((leaf) => values(pathTo(root, leaf.val)).join(' '));
  const printed = printedBy(stem);

  assert.deepEqual(printedBy(explanation), truePaths);
  assert.notDeepEqual(printed, truePaths);
  assert.deepEqual(explanation.inline, printed);
  return (option) => option === printed.at(-1);
};
