import { answered, at, deckWith, idsIn, RULE } from '@/testing/samples';

import { isDue } from './card';
import { idsOf } from './deck';
import { newCardsFor, nextDueMs, weakestFirst } from './reviewQueue';

const ids = idsIn();

test('an evening answer is offered on the morning of its due day', () => {
  const card = answered('q', ['2027-03-10T22:00Z', 2]);
  expect(isDue(card, at('2027-03-11T03:59Z'))).toBe(false);
  expect(isDue(card, at('2027-03-11T04:00Z'))).toBe(true);
});

test('a card is not offered on the 25-hour day that it was answered', () => {
  const card = answered('q', ['2027-10-30T03:10Z', 2]);
  expect(isDue(card, at('2027-10-31T03:30Z'))).toBe(false);
  expect(nextDueMs([card], RULE)).toBe(Date.parse('2027-10-31T04:00Z'));
});

test('a missed card is due to the minute', () => {
  const card = answered('q', ['2027-03-10T09:00Z', 1]);
  expect(isDue(card, at('2027-03-10T09:09:59Z'))).toBe(false);
  expect(isDue(card, at('2027-03-10T09:10:00Z'))).toBe(true);
  expect(nextDueMs([answered('r', ['2027-03-10T08:00Z', 3]), card], RULE)).toBe(
    Date.parse(card.due),
  );
});

test('nothing is next due before any answer', () => {
  expect(nextDueMs(deckWith(), RULE)).toBeNull();
});

test('weakest first puts a missed card before the most faded', () => {
  const cards = [
    answered('fresh', ['2027-03-09T09:00Z', 4]),
    answered('faded', ['2027-01-01T09:00Z', 2]),
    answered('missed', ['2027-03-10T08:59Z', 1]),
  ];
  expect(idsOf(weakestFirst(cards, Date.parse('2027-03-10T09:00Z')))).toEqual([
    'missed',
    'faded',
    'fresh',
  ]);
});

test('only cards first met in a review use the quota, which renews each day', () => {
  const deck = deckWith(
    answered(ids[0], ['2027-03-10T09:00Z', 1], ['2027-03-10T09:20Z', 3]),
    answered(ids[1], ['2027-03-10T09:00Z', 1, 'practice'], ['2027-03-10T09:20Z', 3]),
    answered(ids[2], ['2027-03-10T09:00Z', 3, 'challenge']),
  );
  expect(idsOf(newCardsFor(deck, '2027-03-10', 3))).toEqual(ids.slice(3, 5));
  expect(idsOf(newCardsFor(deck, '2027-03-11', 3))).toEqual(ids.slice(3, 6));
});
