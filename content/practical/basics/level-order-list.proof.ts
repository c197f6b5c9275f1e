import assert from 'node:assert/strict';

import { node, parentIn, type Proof, type TreeNode, wordsAre } from '@/content/kit';

function decode(list: readonly (string | null)[]): TreeNode<string> {
  const entries = list.map((val) => (val === null ? null : node(val)));
  const realNodes = entries.filter((entry) => entry !== null);
  realNodes.forEach((parent, turn) => {
    parent.left = entries[2 * turn + 1] ?? null;
    parent.right = entries[2 * turn + 2] ?? null;
  });
  return realNodes[0];
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = decode(stem.run('list'));
  assert.deepEqual(explanation.binary(), root);
  return wordsAre(parentIn(root, stem.match(/parent of (\w)\?/)).val);
};
