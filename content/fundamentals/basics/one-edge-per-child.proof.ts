import assert from 'node:assert/strict';

import { evaluate, type GeneralNode, outcomesAre, type Proof, shapes } from '@/content/kit';
import { allNodes, fromSiblingLinks } from '@/content/reference/rooted-tree';

export const proof: Proof = ({ stem, explanation }) => {
  const count = stem.number(/all (\d+) nodes/);
  const totalOf = (root: GeneralNode<number>): number =>
    evaluate(stem.code[0], 'total', { nodes: allNodes(root) });
  // Read as sibling links, the binary shapes give every forest that can hang below a root.
  const totals = new Set(
    shapes(count - 1).map((shape) => totalOf({ val: 0, children: fromSiblingLinks(shape) })),
  );

  explanation.drawn.forEach((_, index) => {
    assert.equal(allNodes(explanation.general(index)).length, count);
  });
  return outcomesAre(totals);
};
