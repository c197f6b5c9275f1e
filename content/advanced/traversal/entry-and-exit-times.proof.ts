import assert from 'node:assert/strict';

import { type GeneralNode, notesIn, numbersIn, type Proof, same } from '@/content/kit';
import { allNodes } from '@/content/reference/rooted-tree';

type Stamped = GeneralNode & { enter: number; exit: number };

export const proof: Proof = ({ stem, explanation }) => {
  const root = explanation.general();
  stem.run('stamp(root)', { root });
  const nodes = allNodes(root) as Stamped[];
  assert.deepEqual(
    notesIn(explanation.drawn[0]),
    nodes.map(({ enter, exit }) => `${enter}-${exit}`),
  );

  const isAncestor = (upper: Stamped, lower: Stamped): boolean =>
    allNodes(upper).slice(1).includes(lower);
  // The times alone must decide ancestry, since the learner is not shown the tree.
  for (const upper of nodes) {
    for (const lower of nodes) {
      assert.equal(isAncestor(upper, lower), upper.enter < lower.enter && lower.exit < upper.exit);
    }
  }

  const stampedWith = (times: string): Stamped => {
    const found = nodes.find(({ enter, exit }) => same([enter, exit], numbersIn(times)));
    assert.ok(found, `no node has ${times}`);
    return found;
  };
  const target = stampedWith(stem.match(/gets (enter \d+ and exit \d+)/));
  return (option) => isAncestor(stampedWith(option), target);
};
