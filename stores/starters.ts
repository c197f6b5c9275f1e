import { catalog } from '@/services/catalog';
import { type DailyChallenge, remainingIds } from '@/study/challenge';
import { type Deck, idsOf } from '@/study/deck';
import type { Moment } from '@/study/localDay';
import { dueAmong, newCardsFor, weakestFirst } from '@/study/reviewQueue';

import { loadTodaysChallenge } from './challenge';
import { progressState } from './progress';
import { startSession } from './session';
import { catchUp } from './time';
import { showReadFailure } from './toast';

export const CHALLENGE_TITLE = 'Daily challenge';

export function startReview(): boolean {
  const now = catchUp();
  const { deck, settings } = progressState.getState();
  const due = weakestFirst(dueAmong(deck, now), now.ms);
  const unseen = newCardsFor(deck, now.day.key, settings.newPerDay);
  return startSession('review', 'Review', idsOf([...due, ...unseen]));
}

export function startPractice(title: string, pick: (deck: Deck, now: Moment) => string[]): boolean {
  const now = catchUp();
  return startSession('practice', title, pick(progressState.getState().deck, now));
}

/** Starts or resumes today's challenge unless it is completed. Null if it could not be read. */
export async function openChallenge(): Promise<DailyChallenge | null> {
  catchUp();
  if (!progressState.getState().challenge) await loadTodaysChallenge().catch(showReadFailure);
  const { challenge } = progressState.getState();
  if (challenge && !challenge.completed) {
    startSession('challenge', CHALLENGE_TITLE, remainingIds(challenge, catalog), challenge);
  }
  return challenge;
}
