import assert from 'node:assert/strict';

import { claims, type GeneralNode, numbersIn, printedBy, type Proof, same } from '@/content/kit';
import { allNodes } from '@/content/reference/rooted-tree';

type Waiting = GeneralNode<number>[];

export const proof: Proof = ({ stem, explanation }) => {
  const root = stem.general<number>();
  const wanted = numbersIn(stem.match(/by level: ([\d ]+)/));
  const printsWanted = (choose: (waiting: Waiting) => number): boolean => {
    const takeOne = (waiting: Waiting): GeneralNode<number> =>
      waiting.splice(choose(waiting), 1)[0];
    const printed = printedBy<number>(stem.code[0], { root, takeOne }, 'walk(root)');
    assert.ok(same(printed, wanted) || explanation.inline.includes(printed.join(' ')));
    return same(printed, wanted);
  };
  const indexOfLeast = (scores: number[]): number => scores.indexOf(Math.min(...scores));
  // No waiting node is above another, so preorder ranks them from left to right.
  const leftToRight = allNodes(root);

  return claims({
    'waited longest': printsWanted(() => 0),
    'most recently': printsWanted((waiting) => waiting.length - 1),
    'smallest value': printsWanted((waiting) => indexOfLeast(waiting.map(({ val }) => val))),
    'furthest to the left': printsWanted((waiting) =>
      indexOfLeast(waiting.map((each) => leftToRight.indexOf(each))),
    ),
  });
};
