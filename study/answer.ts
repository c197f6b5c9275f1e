import type { Card } from './card';
import { AGAIN, elapsedDays, GOOD, type Grade, schedule } from './fsrs';
import type { DayKey } from './localDay';

export const MODES = ['review', 'practice', 'challenge'] as const;
export type Mode = (typeof MODES)[number];

export interface ReviewLog {
  id: number;
  questionId: string;
  grade: Grade;
  correct: boolean;
  mode: Mode;
  elapsedDays: number;
  reviewedAt: string;
  answerMs: number;
  /** Fixed when the answer is given, so that travel or a new day start hour cannot move it. */
  day: DayKey;
}

/** An answer with all that is needed to grade it, or to grade it afresh. */
export interface Answer {
  logId: number;
  cardBefore: Card;
  correct: boolean;
  grade: Grade;
  mode: Mode;
  atMs: number;
  day: DayKey;
  answerMs: number;
  targetRetention: number;
}

/** What a learner picked for one question. */
export interface Choice {
  questionId: string;
  chosenIndex: number;
  correct: boolean;
}

export function defaultGrade(correct: boolean): Grade {
  return correct ? GOOD : AGAIN;
}

export function cardAfter(answer: Answer): Card {
  const { cardBefore, grade, correct, mode, atMs, day, targetRetention } = answer;
  return {
    ...schedule(cardBefore, grade, new Date(atMs), targetRetention),
    correctCount: cardBefore.correctCount + (correct ? 1 : 0),
    answeredOn: day,
    introducedOn: cardBefore.state === 'new' && mode === 'review' ? day : cardBefore.introducedOn,
  };
}

export function logOf(answer: Answer): ReviewLog {
  const { logId, cardBefore, grade, correct, mode, atMs, day, answerMs } = answer;
  return {
    id: logId,
    questionId: cardBefore.questionId,
    grade,
    correct,
    mode,
    // Five decimals are under a second, and keep the stored row short.
    elapsedDays: Number(elapsedDays(cardBefore, atMs).toFixed(5)),
    reviewedAt: new Date(atMs).toISOString(),
    answerMs: Math.round(answerMs),
    day,
  };
}

export function waitMsFor(answer: Answer, grade: Grade): number {
  return Date.parse(cardAfter({ ...answer, grade }).due) - answer.atMs;
}

export function countCorrect(answers: readonly { correct: boolean }[]): number {
  return answers.filter(({ correct }) => correct).length;
}
