import { type Card, isDue, isMissed, isSeen } from './card';
import { cardsWhere, type Deck, idsOf, rankedBy } from './deck';
import type { Moment } from './localDay';
import type { Catalog, Subtopic, Topic } from './question';
import { weakestFirst } from './reviewQueue';

const PRACTICE_LENGTH = 10;

/** Missed, then due, then unseen, then the rest by rising retrievability. */
function byNeed(cards: readonly Card[], now: Moment): Card[] {
  return rankedBy(weakestFirst(cards, now.ms), (card) => [
    [isMissed(card), isDue(card, now), !isSeen(card), true].indexOf(true),
  ]);
}

function sessionOf(cards: readonly Card[]): string[] {
  return idsOf(cards.slice(0, PRACTICE_LENGTH));
}

export function topicSession(deck: Deck, catalog: Catalog, topic: Topic, now: Moment): string[] {
  const cards = cardsWhere(deck, catalog, (entry) => entry.topic === topic);
  return sessionOf(byNeed(cards, now));
}

export function weakSpotSession(deck: Deck, nowMs: number): string[] {
  return sessionOf(weakestFirst(deck.filter(isSeen), nowMs));
}

/** A cell holds under ten questions, so the same subtopic in other topics fills the session. */
export function cellSession(
  deck: Deck,
  catalog: Catalog,
  cell: { topic: Topic; subtopic: Subtopic },
  now: Moment,
): string[] {
  const [inCell, elsewhere] = [true, false].map((sameTopic) =>
    cardsWhere(
      deck,
      catalog,
      ({ topic, subtopic }) => subtopic === cell.subtopic && (topic === cell.topic) === sameTopic,
    ),
  );
  return sessionOf([...byNeed(inCell, now), ...byNeed(elsewhere, now)]);
}
