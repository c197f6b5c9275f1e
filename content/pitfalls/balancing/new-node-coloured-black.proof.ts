import assert from 'node:assert/strict';

import { claims, parentIn, type Passage, type Proof } from '@/content/kit';
import { keysOf } from '@/content/reference/bst';
import {
  type ColouredNode,
  isRed,
  isRedBlack,
  keepsBlackRule,
  RedBlackTree,
  toColoured,
} from '@/content/reference/red-black';

export const proof: Proof = ({ stem, explanation }) => {
  assert.ok(isRedBlack(toColoured(stem.drawn[0])));
  const attachWith = (passage: Passage, key: number): [RedBlackTree, ColouredNode] => {
    const subject = new RedBlackTree(toColoured(stem.drawn[0]));
    const leaf = passage.run<ColouredNode>('newLeaf(key)', { key });
    subject.attach(leaf);
    return [subject, leaf];
  };
  assert.deepEqual(
    explanation.drawn.map(toColoured),
    [5, 45].map((key) => attachWith(stem, key)[0].root),
  );

  // A key just either side of each stored one reaches every null link.
  const newKeys = keysOf(stem.binary()).flatMap((key) => [key - 1, key + 1]);
  for (const key of newKeys) {
    const [subject, leaf] = attachWith(explanation, key);
    assert.ok(keepsBlackRule(subject.root));
    subject.repairRed(leaf);
    assert.ok(isRedBlack(subject.root));
  }

  const outcomes = newKeys.map((key) => {
    const [{ root }] = attachWith(stem, key);
    return { underRed: isRed(parentIn(root, key) as ColouredNode), breaks: !isRedBlack(root) };
  });
  assert.ok(outcomes.some(({ breaks }) => breaks));
  return claims({
    'either colour': outcomes.every(({ breaks }) => breaks),
    'a black parent': outcomes.every(({ breaks, underRed }) => breaks === !underRed),
    'a red parent': outcomes.every(({ breaks, underRed }) => breaks === underRed),
    None: outcomes.every(({ breaks }) => !breaks),
  });
};
