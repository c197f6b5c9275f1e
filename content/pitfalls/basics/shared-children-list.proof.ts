import assert from 'node:assert/strict';

import {
  evaluate,
  type GeneralNode,
  lettersIn,
  numbersAre,
  type Proof,
  values,
} from '@/content/kit';

function childCounts(nodes: readonly GeneralNode[]): number[] {
  return nodes.map(({ children }) => children.length);
}

export const proof: Proof = ({ stem, explanation }) => {
  const [a, b, c] = stem.run<GeneralNode[]>('[a, b, c]');
  assert.ok(b.children.includes(b));

  const building = stem.code[0].slice(stem.code[0].indexOf('const a ='));
  const fixed = evaluate<GeneralNode[]>(`${explanation.code[0]}\n${building}`, '[a, b, c]');
  const chain = lettersIn(stem.match(/the chain (.+?)\./));
  assert.deepEqual(
    fixed.map(({ children }) => values(children)),
    chain.map((_, index) => chain.slice(index + 1, index + 2)),
  );
  return numbersAre(...childCounts([a, b, c]));
};
