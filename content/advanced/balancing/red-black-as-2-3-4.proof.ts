import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import { type BTreeNode, toBTree } from '@/content/reference/b-tree';
import {
  type ColouredNode,
  type ColouredTree,
  isRed,
  isRedBlack,
  toColoured,
} from '@/content/reference/red-black';

function merged(top: ColouredNode): BTreeNode {
  const contribution = (child: ColouredTree): BTreeNode => {
    if (child && isRed(child)) return merged(child);
    return { keys: [], children: child ? [merged(child)] : [] };
  };
  const [left, right] = [top.left, top.right].map(contribution);
  return {
    keys: [...left.keys, top.val, ...right.keys],
    children: [...left.children, ...right.children],
  };
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = toColoured(stem.drawn[0]);
  assert.ok(isRedBlack(root));
  const wide = merged(root);
  assert.deepEqual(toBTree(explanation.drawn[0]), wide);
  return numbersAre(...wide.keys, wide.children.length);
};
