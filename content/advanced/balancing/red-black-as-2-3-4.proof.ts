import assert from 'node:assert/strict';

import { numbersAre, type Proof } from '@/content/kit';
import {
  type ColouredNode,
  type ColouredTree,
  isRed,
  isRedBlack,
  toColoured,
} from '@/content/reference/red-black';
import { childrenOf, type DiagramNode } from '@/study/diagram/parse';

interface WideNode {
  keys: number[];
  children: WideNode[];
}

function merged(top: ColouredNode): WideNode {
  const contribution = (child: ColouredTree): WideNode => {
    if (child && isRed(child)) return merged(child);
    return { keys: [], children: child ? [merged(child)] : [] };
  };
  const [left, right] = [top.left, top.right].map(contribution);
  return {
    keys: [...left.keys, top.val, ...right.keys],
    children: [...left.children, ...right.children],
  };
}

function toWide(drawn: DiagramNode): WideNode {
  return { keys: drawn.keys.map(Number), children: childrenOf(drawn).map(toWide) };
}

export const proof: Proof = ({ stem, explanation }) => {
  const root = toColoured(stem.drawn[0]);
  assert.ok(isRedBlack(root));
  const wide = merged(root);
  assert.deepEqual(toWide(explanation.drawn[0]), wide);
  return numbersAre(...wide.keys, wide.children.length);
};
