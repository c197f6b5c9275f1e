import assert from 'node:assert/strict';

import { numbersIn, type Proof } from '@/content/kit';
import {
  type ColouredNode,
  colouredNodes,
  isRedBlack,
  RedBlackTree,
  toColoured,
} from '@/content/reference/red-black';

export const proof: Proof = ({ stem, explanation }) => {
  const subject = new RedBlackTree(toColoured(stem.drawn[0]));
  assert.ok(isRedBlack(subject.root));
  const leaf: ColouredNode = {
    val: stem.number(/You insert (\d+)/),
    colour: 'red',
    left: null,
    right: null,
  };
  subject.attach(leaf);
  assert.deepEqual(toColoured(explanation.drawn[0]), subject.root);
  subject.repairRed(leaf);
  assert.equal(subject.rotations, 0);
  assert.deepEqual(toColoured(explanation.drawn[1]), subject.root);

  // Judged by the rules alone, so that no wrong option is another legal colouring.
  return (option) => {
    const redKeys = numbersIn(option);
    for (const each of colouredNodes(subject.root)) {
      each.colour = redKeys.includes(each.val) ? 'red' : 'black';
    }
    return isRedBlack(subject.root);
  };
};
