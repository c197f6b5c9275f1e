import assert from 'node:assert/strict';

import {
  evaluate,
  height,
  notesIn,
  numbersAre,
  numbersIn,
  preorder,
  type Proof,
  toBinary,
  type TreeNode,
} from '@/content/kit';
import type { DiagramNode } from '@/study/diagram/parse';

type MeasuredNode = TreeNode & { h?: number };

function withStoredHeights(drawn: DiagramNode): MeasuredNode {
  const root = toBinary(drawn);
  const notes = notesIn(drawn);
  preorder(root).forEach((each: MeasuredNode, index) => {
    [each.h] = numbersIn(notes[index] ?? '');
  });
  return root;
}

function storesTrueHeights(root: MeasuredNode): boolean {
  return preorder(root).every((each: MeasuredNode) => each.h === height(each));
}

export const proof: Proof = ({ stem, explanation }) => {
  const rotateWith = (code: string[]): MeasuredNode =>
    evaluate(code.join('\n'), 'rotateLeft(root)', {
      root: withStoredHeights(stem.drawn[0]),
      height: (top: MeasuredNode | null): number => top?.h ?? -1,
    });
  const broken = rotateWith(stem.code);
  // The later declaration wins, so the fix keeps the stem's `refresh`.
  const fixed = rotateWith([...stem.code, ...explanation.code]);
  assert.ok(!storesTrueHeights(broken) && storesTrueHeights(fixed));
  assert.deepEqual(explanation.drawn.map(withStoredHeights), [broken, fixed]);

  const lowered: MeasuredNode = broken.left!;
  return numbersAre(broken.val, broken.h!, lowered.val, lowered.h!);
};
