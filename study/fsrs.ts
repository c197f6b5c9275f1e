import { clamp, DAY_MS, MINUTE_MS } from './units';

export const AGAIN = 1;
const HARD = 2;
export const GOOD = 3;
const EASY = 4;
export const GRADES = [AGAIN, HARD, GOOD, EASY] as const;
export type Grade = (typeof GRADES)[number];

export const CARD_PHASES = ['new', 'learning', 'review', 'relearning'] as const;

export interface CardState {
  questionId: string;
  state: (typeof CARD_PHASES)[number];
  stability: number;
  difficulty: number;
  due: string;
  lastReview: string | null;
  reps: number;
  lapses: number;
}

/** The default weights of FSRS v4, w0 to w16. */
const W = [
  0.4, 0.6, 2.4, 5.8, 4.93, 0.94, 0.86, 0.01, 1.49, 0.14, 0.94, 2.18, 0.05, 0.34, 1.26, 0.29, 2.61,
] as const;
const RECALL_GAIN = Math.exp(W[8]);
const RELEARN_MS = 10 * MINUTE_MS;
const LONGEST_INTERVAL_DAYS = 365;
const LEAST_STABILITY = 0.1;

export function newCardState(questionId: string): CardState {
  return {
    questionId,
    state: 'new',
    stability: 0,
    difficulty: W[4],
    due: '1970-01-01T00:00:00.000Z',
    lastReview: null,
    reps: 0,
    lapses: 0,
  };
}

/** Never negative, since the clock can be set back. */
export function elapsedDays({ lastReview }: CardState, nowMs: number): number {
  return lastReview === null ? 0 : Math.max(0, (nowMs - Date.parse(lastReview)) / DAY_MS);
}

/** R = (1 + t / 9S)^−1 */
export function retrievability(card: CardState, nowMs: number): number {
  return 1 / (1 + elapsedDays(card, nowMs) / (9 * card.stability));
}

/** I = 9S · (1/r − 1), in whole days */
function intervalDays(stability: number, targetRetention: number): number {
  return clamp(Math.round(9 * stability * (1 / targetRetention - 1)), 1, LONGEST_INTERVAL_DAYS);
}

/** First D = w4 − (G−3)·w5, then D' = w7·w4 + (1−w7) · (D − w6·(G−3)) */
function nextDifficulty(card: CardState, grade: Grade): number {
  if (card.state === 'new') return W[4] - (grade - GOOD) * W[5];
  return clamp(W[7] * W[4] + (1 - W[7]) * (card.difficulty - W[6] * (grade - GOOD)), 1, 10);
}

/** S' = S · (1 + e^w8 · (11−D) · S^−w9 · (e^(w10·(1−R)) − 1) · k) */
function stabilityAfterRecall(card: CardState, forgetting: number, grade: Grade): number {
  const gradeFactor = grade === HARD ? W[15] : grade === EASY ? W[16] : 1;
  const growth = RECALL_GAIN * (11 - card.difficulty) * card.stability ** -W[9];
  return card.stability * (1 + growth * Math.expm1(W[10] * forgetting) * gradeFactor);
}

/** S' = w11 · D^−w12 · ((S+1)^w13 − 1) · e^(w14·(1−R)), and never above S */
function stabilityAfterLapse({ stability, difficulty }: CardState, forgetting: number): number {
  const kept = W[11] * difficulty ** -W[12] * ((stability + 1) ** W[13] - 1);
  return clamp(kept * Math.exp(W[14] * forgetting), LEAST_STABILITY, stability);
}

function nextStability(card: CardState, grade: Grade, nowMs: number): number {
  if (card.state === 'new') return W[grade - 1];
  const forgetting = 1 - retrievability(card, nowMs);
  return grade === AGAIN
    ? stabilityAfterLapse(card, forgetting)
    : stabilityAfterRecall(card, forgetting, grade);
}

export function schedule(
  card: CardState,
  grade: Grade,
  now: Date,
  targetRetention: number,
): CardState {
  const nowMs = now.getTime();
  const stability = nextStability(card, grade, nowMs);
  const lapsed = grade === AGAIN;
  const waitMs = lapsed ? RELEARN_MS : intervalDays(stability, targetRetention) * DAY_MS;
  return {
    questionId: card.questionId,
    state: !lapsed ? 'review' : card.state === 'new' ? 'learning' : 'relearning',
    stability,
    difficulty: nextDifficulty(card, grade),
    due: new Date(nowMs + waitMs).toISOString(),
    lastReview: now.toISOString(),
    reps: card.reps + 1,
    lapses: card.lapses + (lapsed ? 1 : 0),
  };
}
