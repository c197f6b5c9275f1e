import assert from 'node:assert/strict';

import {
  edited,
  evaluate,
  highlightedLabels,
  type Proof,
  type TreeNode,
  values,
  wordsAre,
} from '@/content/kit';

export const proof: Proof = ({ stem, explanation }) => {
  const stackWhenPrinted: Record<string, string[]> = {};
  evaluate(edited(stem.code[0], 'console.log(node.val)', 'record(node.val, stack)'), 'null', {
    root: stem.binary<string>(),
    record: (label: string, stack: TreeNode<string>[]): void => {
      stackWhenPrinted[label] = values(stack);
    },
  });
  const held = stackWhenPrinted[stem.match(/moment (\w) is printed/)];
  assert.deepEqual(highlightedLabels(explanation.drawn[0]), held);
  return wordsAre(...held);
};
