import { type Card, isSeen, strength } from './card';
import { percent } from './units';

export interface Tally {
  answered: number;
  correct: number;
}

/** Mean strength of the seen cards, times the share seen, times 100. Null if none is seen. */
export function mastery(cards: readonly Card[], nowMs: number): number | null {
  if (!cards.some(isSeen)) return null;
  const totalStrength = cards.reduce((total, card) => total + strength(card, nowMs), 0);
  return percent(totalStrength, cards.length);
}

export function tallyOf(cards: readonly Card[]): Tally {
  return {
    answered: cards.reduce((total, { reps }) => total + reps, 0),
    correct: cards.reduce((total, { correctCount }) => total + correctCount, 0),
  };
}

/** Null without answers, which is not the same as none right. */
export function accuracy({ answered, correct }: Tally): number | null {
  return answered === 0 ? null : percent(correct, answered);
}
