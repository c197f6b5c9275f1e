import { catalog } from '@/services/catalog';
import { answered, at, deckWith, idsIn } from '@/testing/samples';

import { cellSession, topicSession, weakSpotSession } from './practice';

const now = at('2027-03-10T09:00Z');

test('a topic runs missed, due, unseen, then the rest by rising retrievability', () => {
  const [strong, weaker, unseen, due, missed, ...others] = idsIn('pitfalls');
  const deck = deckWith(
    answered(strong, ['2027-03-09T09:00Z', 4]),
    answered(weaker, ['2027-03-07T09:00Z', 4]),
    answered(due, ['2027-03-08T09:00Z', 3]),
    answered(missed, ['2027-03-10T08:59Z', 1]),
    ...others.map((id) => answered(id, ['2027-03-10T08:00Z', 4])),
  );
  expect(topicSession(deck, catalog, 'pitfalls', now)).toEqual([
    missed,
    due,
    unseen,
    weaker,
    strong,
    ...others.slice(0, 5),
  ]);
});

test('weak spots draws on seen cards only', () => {
  expect(weakSpotSession(deckWith(), now.ms)).toEqual([]);
  expect(
    weakSpotSession(deckWith(answered('fun-bst-1', ['2027-03-09T09:00Z', 3])), now.ms),
  ).toEqual(['fun-bst-1']);
});

test('a cell comes first, and its subtopic fills the session', () => {
  const ids = cellSession(deckWith(), catalog, { topic: 'advanced', subtopic: 'tries' }, now);
  expect(ids.slice(0, 3)).toEqual(idsIn('advanced', 'tries'));
  expect(new Set(ids).size).toBe(10);
  expect(idsIn(undefined, 'tries')).toEqual(expect.arrayContaining(ids));
});
