import { isDeepStrictEqual } from 'node:util';
import { runInNewContext } from 'node:vm';

import { parseInline, plainText } from '@/study/markdown';
import type { Question } from '@/study/question';

import { type Passage, readPassage } from './passage';

/** Says whether an option, given as plain text, is right. */
export type Judge = (option: string) => boolean;

/** A proof sees what the learner sees. It is never told which option is the key. */
export type Proof = (shown: { stem: Passage; explanation: Passage }) => Judge;

const HANG_TIMEOUT_MS = 150;

export function numbersIn(text: string): number[] {
  const found = text.replace(/−/g, '-').match(/-?\d+(?:\.\d+)?/g);
  return (found ?? []).map(Number);
}

export function same(actual: unknown, expected: unknown): boolean {
  // Through JSON, so that class instances equal plain objects with the same fields.
  const [left, right] = [actual, expected].map((value) => JSON.parse(JSON.stringify([value])));
  return isDeepStrictEqual(left, right);
}

/** The right option holds exactly these numbers, in this order. */
export function numbersAre(...expected: number[]): Judge {
  return (option) => same(numbersIn(option), expected);
}

/** The right option holds exactly these words, in this order, whatever separates them. */
export function wordsAre(...expected: string[]): Judge {
  return (option) => same(option.match(/\w+/g), expected);
}

/** For options in prose: each is named by a part of its text, with its computed truth. */
export function claims(truths: Record<string, boolean>): Judge {
  return (option) => {
    const parts = Object.keys(truths).filter((part) => option.includes(part));
    if (parts.length !== 1) throw new Error(`${parts.length} claims match the option "${option}"`);
    return truths[parts[0]];
  };
}

/** The name of the error that `action` throws, if any. */
export function errorOf(action: () => unknown): string | null {
  try {
    action();
    return null;
  } catch (error) {
    return (error as Error).name;
  }
}

/** For a loop that never ends. Use it on tiny inputs only. */
export function hangs(action: () => unknown): boolean {
  try {
    runInNewContext('action()', { action }, { timeout: HANG_TIMEOUT_MS });
    return false;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT') return true;
    throw error;
  }
}

/** The indexes of the options that the proof finds right. */
export function provedIndexes(question: Question, proof: Proof): number[] {
  const judge = proof({
    stem: readPassage(question.stem),
    explanation: readPassage(question.explanation),
  });
  return question.options.flatMap((option, index) =>
    judge(plainText(parseInline(option))) ? [index] : [],
  );
}

export function checkKey({ correctIndex }: Question, proved: readonly number[]): void {
  if (!same(proved, [correctIndex])) {
    throw new Error(`the key is option ${correctIndex}, but the proof gives [${proved}]`);
  }
}
