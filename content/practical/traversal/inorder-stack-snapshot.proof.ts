import assert from 'node:assert/strict';

import { evaluate, type Proof, type TreeNode, values, wordsAre } from '@/content/kit';
import { highlightedIn } from '@/content/reference/recursive-calls';

export const proof: Proof = ({ stem, explanation }) => {
  const stackWhenPrinted: Record<string, string[]> = {};
  evaluate(stem.code[0].replace('console.log(node.val)', 'record(node.val, stack)'), 'null', {
    root: stem.binary<string>(),
    record: (label: string, stack: TreeNode<string>[]): void => {
      stackWhenPrinted[label] = values(stack);
    },
  });
  const held = stackWhenPrinted[stem.match(/moment (\w) is printed/)];
  assert.deepEqual(highlightedIn(explanation.drawn[0]), held);
  return wordsAre(...held);
};
