import type { ReviewLog } from '@/study/answer';
import type { Card } from '@/study/card';
import type { DailyChallenge } from '@/study/challenge';
import type { Exam, ExamAnswer, ExamAttempt } from '@/study/exam';
import type { DayKey, Moment } from '@/study/localDay';
import type { Tally } from '@/study/mastery';
import { dueAmong } from '@/study/reviewQueue';
import { DEFAULT_SETTINGS, type Settings, settingsProblem } from '@/study/settings';
import type { DayRuns } from '@/study/streak';

import { AttemptShelf } from './attemptShelf';
import { CardShelf } from './cardShelf';
import { ChallengeShelf } from './challengeShelf';
import type { KeyValueStorage } from './keyValue';
import { Records } from './records';
import { ReviewShelf } from './reviewShelf';
import { count, fields, flag, real, where } from './shape';

/**
 * All of a learner's progress. Changes show in reads at once and reach storage at `flush`. Those
 * made without an `await` between them are stored all together or not at all.
 */
export interface ProgressStore {
  getCard: (id: string) => Card | null;
  putCard: (card: Card) => void;
  dueCards: (now: Moment) => Card[];
  keepCards: (questionIds: readonly string[]) => void;

  /** Takes the next id, or the latest id again to replace that log. */
  appendReview: (log: ReviewLog) => void;
  countReviews: () => number;
  listReviews: (first: DayKey, last: DayKey) => Promise<ReviewLog[]>;
  tallyReviews: (first: DayKey, last: DayKey) => Promise<Map<DayKey, Tally>>;
  /** Files an earlier day's reviews now, so that the day's first answer need not. */
  beginDay: (day: DayKey) => void;

  nextAttemptId: () => number;
  saveAttempt: (attempt: ExamAttempt) => void;
  saveAnswer: (answer: ExamAnswer) => void;
  getRunningExam: () => Exam | null;
  countAttempts: () => number;
  /** Finished attempts, newest first. */
  listAttempts: (most?: number) => Promise<ExamAttempt[]>;
  listAnswers: (attemptId: number) => Promise<ExamAnswer[]>;
  deleteAttempt: (id: number) => void;

  /** False, without a read, for a day that surely has none. */
  mayHaveChallenge: (date: DayKey) => boolean;
  getChallenge: (date: DayKey) => Promise<DailyChallenge | null>;
  putChallenge: (challenge: DailyChallenge) => void;
  getCompletedDays: () => DayRuns;

  getSettings: () => Settings;
  putSettings: (settings: Settings) => void;

  /** Keeps the settings. */
  resetAll: () => void;
  /** Rejects if a write fails; the changes then stay queued for the next flush. */
  flush: () => Promise<void>;
  /** Writes nothing from now on. */
  close: () => void;
}

const SETTINGS = 'settings';

const settingsShape = where(
  fields<Settings>({
    newPerDay: count,
    targetRetention: real,
    dayStartHour: count,
    haptics: flag,
    contentVersion: count,
  }),
  (settings) => settingsProblem(settings) === null,
);

interface Shelves {
  cards: CardShelf;
  reviews: ReviewShelf;
  attempts: AttemptShelf;
  challenges: ChallengeShelf;
}

function emptyShelves(records: Records): Shelves {
  return {
    cards: new CardShelf(records),
    reviews: new ReviewShelf(records),
    attempts: new AttemptShelf(records),
    challenges: new ChallengeShelf(records),
  };
}

/** Reads what Today needs and no history. Rejects, having written nothing, if a read fails. */
export async function openProgressStore(
  storage: KeyValueStorage,
  onSetAside: () => void,
): Promise<ProgressStore> {
  const records = await Records.open(storage, onSetAside);
  let shelves = emptyShelves(records);
  const [storedSettings] = await Promise.all([
    records.get(SETTINGS, settingsShape),
    ...Object.values(shelves).map((shelf: Shelves[keyof Shelves]) => shelf.load()),
  ]);
  let settings = storedSettings ?? DEFAULT_SETTINGS;

  return {
    getCard: (id) => shelves.cards.byId.get(id) ?? null,
    putCard: (card) => shelves.cards.put(card),
    dueCards: (now) => dueAmong([...shelves.cards.byId.values()], now),
    keepCards: (questionIds) => shelves.cards.keepOnly(questionIds),

    appendReview: (log) => shelves.reviews.append(log),
    countReviews: () => shelves.reviews.count(),
    listReviews: (first, last) => shelves.reviews.list(first, last),
    tallyReviews: (first, last) => shelves.reviews.tallies(first, last),
    beginDay: (day) => shelves.reviews.turnPage(day),

    nextAttemptId: () => shelves.attempts.nextId(),
    saveAttempt: (attempt) => shelves.attempts.save(attempt),
    saveAnswer: (answer) => shelves.attempts.saveAnswer(answer),
    getRunningExam: () => shelves.attempts.running,
    countAttempts: () => shelves.attempts.finishedIds().length,
    listAttempts: (most = Infinity) => shelves.attempts.list(most),
    listAnswers: (attemptId) => shelves.attempts.answers(attemptId),
    deleteAttempt: (id) => shelves.attempts.remove(id),

    mayHaveChallenge: (date) => shelves.challenges.mayHave(date),
    getChallenge: (date) => shelves.challenges.get(date),
    putChallenge: (challenge) => shelves.challenges.put(challenge),
    getCompletedDays: () => shelves.challenges.completedDays,

    getSettings: () => settings,
    putSettings: (changed) => {
      settings = changed;
      records.put(SETTINGS, settings);
    },

    resetAll: () => {
      records.removeAll();
      records.put(SETTINGS, settings);
      shelves = emptyShelves(records);
    },
    flush: () => records.queue.flush(),
    close: () => records.queue.close(),
  };
}
