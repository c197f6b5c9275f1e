import { type Catalog, entryOf, idsOfEntries, type Topic } from './question';
import { type Random, shuffled } from './random';
import { clamp, SECOND_MS } from './units';

export const EXAM_LENGTHS = [20, 40, 60] as const;
export const EXAM_STATUSES = ['in_progress', 'submitted', 'expired'] as const;
const SECONDS_PER_QUESTION = 90;

export interface ExamAttempt {
  id: number;
  startedAt: string;
  submittedAt: string | null;
  questionIds: string[];
  topics: Topic[];
  timeLimitSec: number;
  status: (typeof EXAM_STATUSES)[number];
  score: number | null;
  /** Time used, as last seen. Less than this on the clock means that the clock was set back. */
  usedMs: number;
  /** How far the clock has been set back in all, so that doing so wins no time. */
  setBackMs: number;
}

export interface ExamAnswer {
  attemptId: number;
  questionId: string;
  chosenIndex: number | null;
  flagged: boolean;
}

export interface Exam {
  attempt: ExamAttempt;
  answers: readonly ExamAnswer[];
}

export interface ExamSetup {
  length: number;
  topics: Topic[];
}

function poolOf({ entries }: Catalog, topics: readonly Topic[]): string[] {
  return idsOfEntries(entries.filter(({ topic }) => topics.includes(topic)));
}

export function examSize(
  { length, topics }: ExamSetup,
  catalog: Catalog,
): { questionCount: number; timeLimitSec: number } {
  const questionCount = Math.min(length, poolOf(catalog, topics).length);
  return { questionCount, timeLimitSec: questionCount * SECONDS_PER_QUESTION };
}

export function drawAttempt(
  setup: ExamSetup,
  catalog: Catalog,
  { id, nowMs, random }: { id: number; nowMs: number; random: Random },
): ExamAttempt {
  const { questionCount, timeLimitSec } = examSize(setup, catalog);
  return {
    id,
    startedAt: new Date(nowMs).toISOString(),
    submittedAt: null,
    questionIds: shuffled(poolOf(catalog, setup.topics), random).slice(0, questionCount),
    topics: setup.topics,
    timeLimitSec,
    status: 'in_progress',
    score: null,
    usedMs: 0,
    setBackMs: 0,
  };
}

/** The attempt with its clock moved on to `nowMs`. Time used never goes down. */
export function clockedAt(attempt: ExamAttempt, nowMs: number): ExamAttempt {
  const byClockMs = nowMs - Date.parse(attempt.startedAt) + attempt.setBackMs;
  return {
    ...attempt,
    usedMs: clamp(byClockMs, attempt.usedMs, attempt.timeLimitSec * SECOND_MS),
    setBackMs: attempt.setBackMs + Math.max(0, attempt.usedMs - byClockMs),
  };
}

export function remainingMs({ timeLimitSec, usedMs }: ExamAttempt): number {
  return timeLimitSec * SECOND_MS - usedMs;
}

export function answerTo({ attempt, answers }: Exam, questionId: string): ExamAnswer {
  const given = answers.find((answer) => answer.questionId === questionId);
  return given ?? { attemptId: attempt.id, questionId, chosenIndex: null, flagged: false };
}

/** An answer for every question in order, blank where none was given. */
export function answerSheet(exam: Exam): ExamAnswer[] {
  return exam.attempt.questionIds.map((questionId) => answerTo(exam, questionId));
}

export function withAnswer(answers: readonly ExamAnswer[], answer: ExamAnswer): ExamAnswer[] {
  return [...answers.filter(({ questionId }) => questionId !== answer.questionId), answer];
}

export function isRight({ questionId, chosenIndex }: ExamAnswer, catalog: Catalog): boolean {
  return entryOf(catalog, questionId)?.correctIndex === chosenIndex;
}

/** Ends an attempt at the time that it was last clocked. */
export function scoredAttempt(exam: Exam, catalog: Catalog): ExamAttempt {
  const { attempt } = exam;
  return {
    ...attempt,
    status: remainingMs(attempt) > 0 ? 'submitted' : 'expired',
    submittedAt: new Date(Date.parse(attempt.startedAt) + attempt.usedMs).toISOString(),
    score: answerSheet(exam).filter((answer) => isRight(answer, catalog)).length,
  };
}
