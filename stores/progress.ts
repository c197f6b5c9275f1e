import { createStore } from 'zustand';

import { catalog } from '@/services/catalog';
import { type Answer, cardAfter, logOf } from '@/study/answer';
import type { DailyChallenge } from '@/study/challenge';
import { buildDeck, type Deck } from '@/study/deck';
import { type Moment, momentAt } from '@/study/localDay';
import { DEFAULT_SETTINGS, type Settings } from '@/study/settings';
import type { DayRuns } from '@/study/streak';

import { progressStore, save } from './connection';

export interface Progress {
  deck: Deck;
  settings: Settings;
  completedDays: DayRuns;
  reviewCount: number;
  /** Today's, or null while it is being read. */
  challenge: DailyChallenge | null;
  /** Moves on each minute, and whenever a card falls due or the day changes. */
  now: Moment;
}

export const progressState = createStore<Progress>(() => ({
  deck: [],
  settings: DEFAULT_SETTINGS,
  completedDays: [],
  reviewCount: 0,
  challenge: null,
  now: momentAt(0, { zone: null, startHour: 0 }),
}));

/** Shows the screens what the store now holds. */
export function publishProgress(): void {
  const store = progressStore();
  progressState.setState({
    deck: buildDeck(catalog, store.getCard),
    settings: store.getSettings(),
    completedDays: store.getCompletedDays(),
    reviewCount: store.countReviews(),
  });
}

export function commitProgress(): void {
  publishProgress();
  save();
}

/** Recording the same answer again, with another grade, replaces it. */
export function recordAnswer(answer: Answer): void {
  const store = progressStore();
  store.appendReview(logOf(answer));
  store.putCard(cardAfter(answer));
  commitProgress();
}
