import { parseInline, plainText } from '@/study/markdown';
import type { Question } from '@/study/question';

import { type Passage, readPassage } from './passage';
import { same } from './same';

/** Says whether an option, given as plain text, is right. */
export type Judge = (option: string) => boolean;

/** A proof sees what the learner sees. It is never told which option is the key. */
export type Proof = (shown: { stem: Passage; explanation: Passage }) => Judge;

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
