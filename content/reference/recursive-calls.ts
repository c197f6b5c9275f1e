import assert from 'node:assert/strict';

import {
  evaluate,
  type Judge,
  type Passage,
  preorder,
  shapesUpTo,
  toBinary,
  type Tree,
  type TreeNode,
} from '@/content/kit';
import { type DiagramNode, nodesOf } from '@/study/diagram/parse';

const BLANK = '____';
/** Enough to hide a fault two levels below a root that looks right. */
const MOST_TRIAL_NODES = 6;

export interface Call<Args, Result> {
  args: Args;
  result: Result;
}

/** The passage's function `name`, rebound so that its recursive calls go through `wrap` too. */
export function wrapped<Callable>(
  passage: Passage,
  name: string,
  wrap: (original: Callable) => Callable,
): Callable {
  return passage.run<Callable>(`${name} = wrap(${name})`, { wrap });
}

/** Every call that running `name` on `firstArgs` makes, in the order they return. */
export function callsOf<Args extends unknown[], Result>(
  passage: Passage,
  name: string,
  firstArgs: Args,
): Call<Args, Result>[] {
  const calls: Call<Args, Result>[] = [];
  const recorded = wrapped<(...args: Args) => Result>(passage, name, (original) => (...args) => {
    const result = original(...args);
    calls.push({ args, result });
    return result;
  });
  recorded(...firstArgs);
  return calls;
}

/** The right option, put in the stem's blank, makes `name` right on every small tree. */
export function completes<Callable>(
  stem: Passage,
  name: string,
  isRightOn: (completed: Callable, root: Tree) => boolean,
): Judge {
  const trials = [null, ...shapesUpTo(MOST_TRIAL_NODES)];
  return (option) => {
    const completed = evaluate<Callable>(stem.code[0].replace(BLANK, option), name);
    try {
      return trials.every((root) => isRightOn(completed, root));
    } catch (error) {
      // Reading from null is one way for an option to be wrong.
      if ((error as Error).name === 'TypeError') return false;
      throw error;
    }
  };
}

/** A console for the code under proof, and the arguments of each `log` call made on it. */
export function printing<Item>(): { lines: Item[][]; console: { log: (...line: Item[]) => void } } {
  const lines: Item[][] = [];
  return { lines, console: { log: (...line) => lines.push(line) } };
}

/** The highlighted labels, parents before their children. */
export function highlightedIn(drawn: DiagramNode): string[] {
  return nodesOf(drawn).flatMap(({ highlighted, keys }) => (highlighted ? keys : []));
}

/** Asserts that `drawn` shows `root`, and that each note on it is the computed one. */
export function assertNotes<Value>(
  drawn: DiagramNode,
  root: TreeNode<Value>,
  noteOf: (each: TreeNode<Value>) => string | number,
): void {
  assert.deepEqual(toBinary(drawn), root);
  const nodes = preorder(root);
  nodesOf(drawn).forEach(({ note }, index) => {
    if (note !== null) assert.equal(note.replace(/−/g, '-'), String(noteOf(nodes[index])));
  });
}
