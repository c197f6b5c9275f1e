import assert from 'node:assert/strict';

import { shapesUpTo } from './enumerate';
import { evaluate, type Passage } from './passage';
import type { Judge } from './proof';
import { same } from './same';
import { edited, lettersIn, numbersIn } from './text';
import { preorder, type Tree } from './trees';

const BLANK = '____';
/** Enough to hide a fault two levels below a root that looks right. */
const MOST_TRIAL_NODES = 6;

/** The right option holds exactly these numbers, in this order. */
export function numbersAre(...expected: number[]): Judge {
  return (option) => same(numbersIn(option), expected);
}

/** The right option holds exactly these words, in this order, whatever separates them. */
export function wordsAre(...expected: string[]): Judge {
  return (option) => same(option.match(/\w+/g), expected);
}

/** The right option names exactly these lettered nodes, in this order. */
export function lettersAre(...expected: string[]): Judge {
  return (option) => same(lettersIn(option), expected);
}

/** The right option gives the only outcome, or says "depends" if there are several. */
export function outcomesAre(outcomes: ReadonlySet<number>): Judge {
  return (option) =>
    option.includes('depends') ? outcomes.size > 1 : numbersAre(...outcomes)(option);
}

/** The right option says where `val` hangs, by a side and a parent: "Left child of 5". */
export function placeOf<Value extends number | number[]>(root: Tree<Value>, val: Value): Judge {
  return (option) => {
    const parent = preorder(root).find((each) => same([each.val].flat(), numbersIn(option)));
    assert(parent, `"${option}" names no node`);
    return same(parent[/left/i.test(option) ? 'left' : 'right']?.val, val);
  };
}

/** For options in prose: each is named by a part of its text, with its computed truth. */
export function claims(truths: Record<string, boolean>): Judge {
  return (option) => {
    const parts = Object.keys(truths).filter((part) => option.includes(part));
    if (parts.length !== 1) throw new Error(`${parts.length} claims match the option "${option}"`);
    return truths[parts[0]];
  };
}

/** The right option, put in the stem's blank, makes `name` right on every small tree. */
export function completes<Callable>(
  stem: Passage,
  name: string,
  isRightOn: (completed: Callable, root: Tree) => boolean,
): Judge {
  const trials = [null, ...shapesUpTo(MOST_TRIAL_NODES)];
  return (option) => {
    const completed = evaluate<Callable>(edited(stem.code[0], BLANK, option), name);
    try {
      return trials.every((root) => isRightOn(completed, root));
    } catch (error) {
      // Reading from null is one way for an option to be wrong.
      if ((error as Error).name === 'TypeError') return false;
      throw error;
    }
  };
}
