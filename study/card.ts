import { type CardState, newCardState, retrievability } from './fsrs';
import type { DayKey, Moment } from './localDay';

/** A card's FSRS state, with what the screens would otherwise need the whole history for. */
export interface Card extends CardState {
  correctCount: number;
  /** The local day of the last answer. */
  answeredOn: DayKey | null;
  /** The local day of the first answer, if that was in a review and so used the day's quota. */
  introducedOn: DayKey | null;
}

export function newCard(questionId: string): Card {
  return { ...newCardState(questionId), correctCount: 0, answeredOn: null, introducedOn: null };
}

export function isSeen(card: Card): boolean {
  return card.state !== 'new';
}

/** The last answer was wrong, or the learner graded it Again. */
export function isMissed(card: Card): boolean {
  return card.state === 'learning' || card.state === 'relearning';
}

/** Retrievability, but 0 for a missed card: the raw curve reads 1 just after any answer. */
export function strength(card: Card, nowMs: number): number {
  return card.state === 'review' ? retrievability(card, nowMs) : 0;
}

/** A missed card is due to the minute, and any other from the start of its due day. */
export function isDue(card: Card, { ms, day }: Moment): boolean {
  if (isMissed(card)) return Date.parse(card.due) <= ms;
  return card.answeredOn !== null && card.answeredOn < day.key && Date.parse(card.due) < day.endMs;
}
