import {
  type Exam,
  EXAM_STATUSES,
  type ExamAnswer,
  type ExamAttempt,
  withAnswer,
} from '@/study/exam';
import { TOPICS } from '@/study/question';

import type { Records } from './records';
import { count, fields, flag, instant, listOf, oneOf, orNull, row, text, where } from './shape';

const INDEX = 'attempts';
const ATTEMPT = 'attempt:';
const ANSWERS = 'answers:';

type AnswerRow = [questionId: string, chosenIndex: number | null, flagged: boolean];

const answersShape = listOf(row<AnswerRow>(text, orNull(count), flag));
const attemptShape = fields<ExamAttempt>({
  id: count,
  startedAt: instant,
  submittedAt: orNull(instant),
  questionIds: where(listOf(text), (ids) => ids.length > 0),
  topics: listOf(oneOf(TOPICS)),
  timeLimitSec: count,
  status: oneOf(EXAM_STATUSES),
  score: orNull(count),
  usedMs: count,
  setBackMs: count,
});

/** Exam attempts, one to a key. Only the one in progress is held in memory. */
export class AttemptShelf {
  /** Oldest first. */
  private ids: number[] = [];
  running: Exam | null = null;

  constructor(private readonly records: Records) {}

  async load(): Promise<void> {
    this.ids = (await this.records.get(INDEX, listOf(count))) ?? [];
    this.mendIndex();
    // An attempt can start only when none is running, so a running one is the newest.
    const [newest] = await this.read(this.ids.slice(-1));
    if (newest?.status === 'in_progress') {
      this.running = { attempt: newest, answers: await this.answers(newest.id) };
    }
  }

  /** Past the answers of an attempt that was set aside too, so that they are never inherited. */
  nextId(): number {
    return Math.max(0, ...this.ids, ...this.idsAfter(ANSWERS)) + 1;
  }

  save(attempt: ExamAttempt): void {
    this.records.put(ATTEMPT + attempt.id, attempt);
    if (!this.ids.includes(attempt.id)) this.mendIndex();
    const isCurrent = this.running?.attempt.id === attempt.id;
    if (attempt.status === 'in_progress') {
      this.running = { attempt, answers: (isCurrent && this.running?.answers) || [] };
    } else if (isCurrent) {
      this.running = null;
    }
  }

  saveAnswer(answer: ExamAnswer): void {
    if (this.running?.attempt.id !== answer.attemptId) {
      throw new Error(`Attempt ${answer.attemptId} is not in progress`);
    }
    const answers = withAnswer(this.running.answers, answer);
    this.running = { ...this.running, answers };
    this.records.put(
      ANSWERS + answer.attemptId,
      answers.map(({ questionId, chosenIndex, flagged }): AnswerRow => [
        questionId,
        chosenIndex,
        flagged,
      ]),
    );
  }

  async answers(attemptId: number): Promise<ExamAnswer[]> {
    const rows = (await this.records.get(ANSWERS + attemptId, answersShape)) ?? [];
    return rows.map(([questionId, chosenIndex, flagged]) => ({
      attemptId,
      questionId,
      chosenIndex,
      flagged,
    }));
  }

  /** Finished attempts, newest first. */
  finishedIds(): number[] {
    return this.ids.filter((id) => id !== this.running?.attempt.id).reverse();
  }

  async list(most: number): Promise<ExamAttempt[]> {
    const ids = this.finishedIds().slice(0, most);
    const attempts = await this.read(ids);
    return attempts.length < ids.length ? this.list(most) : attempts;
  }

  remove(id: number): void {
    this.records.remove(ATTEMPT + id);
    this.records.remove(ANSWERS + id);
    this.mendIndex();
    if (this.running?.attempt.id === id) this.running = null;
  }

  private async read(ids: readonly number[]): Promise<ExamAttempt[]> {
    const names = ids.map((id) => ATTEMPT + id);
    const attempts = await this.records.getAll(names, attemptShape);
    if (attempts.length < ids.length) this.mendIndex();
    return attempts;
  }

  private idsAfter(prefix: string): number[] {
    return this.records.namesAfter(prefix).map(Number).filter(count);
  }

  private mendIndex(): void {
    const ids = this.idsAfter(ATTEMPT).sort((a, b) => a - b);
    if (String(ids) !== String(this.ids)) this.records.put(INDEX, ids);
    this.ids = ids;
  }
}
