import { createStore } from 'zustand';

import { catalog } from '@/services/catalog';
import {
  answerTo,
  clockedAt,
  drawAttempt,
  type Exam,
  type ExamAnswer,
  type ExamAttempt,
  type ExamSetup,
  examSize,
  remainingMs,
  scoredAttempt,
} from '@/study/exam';
import { SECOND_MS } from '@/study/units';

import { progressStore, save } from './connection';
import { showToast } from './toast';

/** Bounds the time that closing the app and setting the clock back could win. */
const CHECKPOINT_MS = 10 * SECOND_MS;

interface ExamState {
  /** Changes with the answers alone, so that a tick redraws only the timer. */
  running: Exam | null;
  /** The running attempt as of the last tick. */
  clocked: ExamAttempt | null;
  /** The exam that ended last, for its Result. */
  ended: Exam | null;
  /** Rises whenever the list of past attempts may have changed. */
  pastVersion: number;
}

export const examState = createStore<ExamState>(() => ({
  running: null,
  clocked: null,
  ended: null,
  pastVersion: 0,
}));

export function publishExam(ended: Exam | null = null): void {
  const running = progressStore().getRunningExam();
  examState.setState(({ pastVersion }) => ({
    running,
    clocked: running?.attempt ?? null,
    ended,
    pastVersion: pastVersion + 1,
  }));
}

function end(exam: Exam): void {
  const attempt = scoredAttempt(exam, catalog);
  progressStore().saveAttempt(attempt);
  publishExam({ ...exam, attempt });
  save();
}

/** Moves the exam's clock on. Gives the exam if it is still running. */
export function clockExam(): Exam | null {
  const stored = progressStore().getRunningExam();
  const { clocked } = examState.getState();
  if (!stored || !clocked) return null;
  const attempt = clockedAt(clocked, Date.now());
  const exam = { ...stored, attempt };
  if (remainingMs(attempt) === 0) {
    end(exam);
    showToast({ title: 'Time is up', message: 'Your exam has been scored and is in Exams.' });
    return null;
  }
  examState.setState({ clocked: attempt });
  if (
    attempt.usedMs - stored.attempt.usedMs >= CHECKPOINT_MS ||
    attempt.setBackMs > clocked.setBackMs
  ) {
    progressStore().saveAttempt(attempt);
    save();
  }
  return exam;
}

export function startExam(setup: ExamSetup): void {
  if (clockExam() || examSize(setup, catalog).questionCount === 0) return;
  const store = progressStore();
  const draw = { id: store.nextAttemptId(), nowMs: Date.now(), random: Math.random };
  store.saveAttempt(drawAttempt(setup, catalog, draw));
  publishExam();
  save();
}

export function amendAnswer(
  questionId: string,
  change: Partial<Pick<ExamAnswer, 'chosenIndex' | 'flagged'>>,
): void {
  const exam = clockExam();
  if (!exam) return;
  const store = progressStore();
  store.saveAnswer({ ...answerTo(exam, questionId), ...change });
  examState.setState({ running: store.getRunningExam() });
  save();
}

export function submitExam(): void {
  const exam = clockExam();
  if (exam) end(exam);
}

export function deleteAttempt(id: number): void {
  progressStore().deleteAttempt(id);
  examState.setState(({ pastVersion }) => ({ pastVersion: pastVersion + 1 }));
  save();
}
