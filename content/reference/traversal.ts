import {
  evaluate,
  type GeneralNode,
  type Judge,
  levels,
  node,
  numbersIn,
  type Passage,
  range,
  type Tree,
  type TreeNode,
} from '@/content/kit';
import { type DiagramNode, nodesOf } from '@/study/diagram/parse';

import { printing } from './recursive-calls';

export function levelOrder<Value>(root: Tree<Value>): TreeNode<Value>[] {
  return levels(root).flat();
}

export function generalLevels<Value>(root: GeneralNode<Value>): GeneralNode<Value>[][] {
  const rows: GeneralNode<Value>[][] = [];
  for (let row = [root]; row.length; row = row.flatMap(({ children }) => children)) rows.push(row);
  return rows;
}

/** Filled level by level, so it is perfect when `count` is one less than a power of two. */
export function completeTree(count: number, position: number = 1): Tree {
  if (position > count) return null;
  return node(position, completeTree(count, 2 * position), completeTree(count, 2 * position + 1));
}

export function leftChain(count: number): Tree {
  return range(1, count).reduce<Tree>((below, val) => node(val, below), null);
}

/** A copy of `shape` whose preorder reads `labels`. */
export function labelledInPreorder<Value>(shape: Tree, labels: readonly Value[]): Tree<Value> {
  let next = 0;
  const label = (at: Tree): Tree<Value> =>
    at && node(labels[next++], label(at.left), label(at.right));
  return label(shape);
}

/** What `code` prints as it runs and then evaluates `call`. A bare script needs no call. */
export function printedBy<Value = string>(
  code: string,
  scope: Record<string, unknown>,
  call: string = 'null',
): Value[] {
  const { lines, console } = printing<Value>();
  evaluate(code, call, { ...scope, console });
  return lines.map(([value]) => value);
}

/** The labels of the first drawn tree, in the order of the turns noted under them. */
export function turnsDrawn({ drawn }: Passage): string[] {
  const turnOf = ({ note }: DiagramNode): number => numbersIn(note ?? '')[0];
  return nodesOf(drawn[0])
    .sort((first, second) => turnOf(first) - turnOf(second))
    .map(({ keys }) => keys[0]);
}

const GROWTH: Record<string, (n: number) => number> = {
  '1': () => 1,
  'log n': Math.log2,
  n: (n) => n,
  'n log n': (n) => n * Math.log2(n),
  'n²': (n) => n ** 2,
  '2ⁿ': (n) => 2 ** n,
};
const SIZES = [31, 63, 127, 255];
/** Below the factor of 1.6 by which log n grows over these sizes. */
const MOST_DRIFT = 1.25;

/** The right option names, as Θ(…) and in this order, how each step count grows with n. */
export function growthsAre(...stepCounts: ((n: number) => number)[]): Judge {
  const measured = stepCounts.map((stepsAt) => SIZES.map((n) => stepsAt(n)));
  return (option) => {
    const named = [...option.matchAll(/Θ\((.+?)\)/g)].map(([, name]) => GROWTH[name]);
    return measured.every((steps, which) => {
      const ratios = SIZES.map((n, index) => steps[index] / named[which](n));
      return Math.max(...ratios) / Math.min(...ratios) < MOST_DRIFT;
    });
  };
}
