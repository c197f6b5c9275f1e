import { type Card, isDue, isMissed, isSeen, strength } from './card';
import { type Deck, rankedBy } from './deck';
import { addDays, dayKeyAt, type DayKey, type DayRule, dayStartMs, type Moment } from './localDay';

/** Missed cards tie at 0, so the one that has waited longest leads. */
export function weakestFirst(cards: readonly Card[], nowMs: number): Card[] {
  return rankedBy(cards, (card) => [strength(card, nowMs), Date.parse(card.due)]);
}

export function dueAmong(cards: readonly Card[], now: Moment): Card[] {
  return cards.filter((card) => isDue(card, now));
}

export function newCardsFor(deck: Deck, day: DayKey, newPerDay: number): Card[] {
  const introduced = deck.filter((card) => card.introducedOn === day).length;
  return deck.filter((card) => !isSeen(card)).slice(0, Math.max(0, newPerDay - introduced));
}

function firstOfferDay(cards: readonly Card[], rule: DayRule): DayKey | null {
  let first: DayKey | null = null;
  for (const { due, answeredOn } of rankedBy(cards, (card) => [Date.parse(card.due)])) {
    const dueDay = dayKeyAt(Date.parse(due), rule);
    // Later cards cannot come sooner, and each costs a zone look-up.
    if (first !== null && dueDay >= first) break;
    const offerDay = answeredOn !== null && answeredOn >= dueDay ? addDays(answeredOn, 1) : dueDay;
    if (first === null || offerDay < first) first = offerDay;
  }
  return first;
}

/** When the first of these cards is offered for review, or null if none has been seen. */
export function nextDueMs(cards: readonly Card[], rule: DayRule): number | null {
  const times = cards.filter(isMissed).map(({ due }) => Date.parse(due));
  const offerDay = firstOfferDay(
    cards.filter(({ state }) => state === 'review'),
    rule,
  );
  if (offerDay !== null) times.push(dayStartMs(offerDay, rule));
  return times.length > 0 ? Math.min(...times) : null;
}
