import assert from 'node:assert/strict';

import { numbersIn, type Proof } from '@/content/kit';
import type { DiagramNode } from '@/study/diagram/parse';

/** For each key in ascending order, the label of the node or subtree that holds it. */
function holders(drawn: DiagramNode | null): string[] {
  if (!drawn) return [];
  const [label] = drawn.keys;
  const [storedSize] = numbersIn(drawn.note ?? '');
  if (drawn.mark === 'subtree') return Array<string>(storedSize).fill(label);
  const [left, right] = drawn.children;
  const labels = [...holders(left), label, ...holders(right)];
  assert.equal(labels.length, storedSize);
  return labels;
}

export const proof: Proof = ({ stem }) => {
  const rank = stem.number(/where is the (\d+)/);
  const holder = holders(stem.drawn[0])[rank - 1];
  return (option) => option.endsWith(` ${holder}`);
};
