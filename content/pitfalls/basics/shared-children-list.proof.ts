import assert from 'node:assert/strict';

import { evaluate, type GeneralNode, numbersAre, type Proof } from '@/content/kit';

function childCounts(nodes: readonly GeneralNode[]): number[] {
  return nodes.map(({ children }) => children.length);
}

export const proof: Proof = ({ stem, explanation }) => {
  const [a, b, c] = stem.run<GeneralNode[]>('[a, b, c]');
  assert.ok(b.children.includes(b));

  const building = stem.code[0].slice(stem.code[0].indexOf('const a ='));
  const fixed = evaluate<GeneralNode[]>(`${explanation.code[0]}\n${building}`, '[a, b, c]');
  assert.deepEqual(childCounts(fixed), [1, 1, 0]);
  return numbersAre(...childCounts([a, b, c]));
};
