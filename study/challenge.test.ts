import { answered, at, deckWith, idsIn } from '@/testing/samples';

import { pickChallenge } from './challenge';

const ids = idsIn();
const picks = (deck, iso) => pickChallenge(deck, at(iso).day).questionIds;
const knownWell = (id) => answered(id, ['2027-03-09T09:00Z', 4]);

test('the picks depend on the date and not on the hour', () => {
  const deck = deckWith(
    ...ids
      .slice(0, 30)
      .map((id) => answered(id, ['2027-03-09T03:55Z', 3], ['2027-03-10T03:55Z', 1])),
  );
  expect(picks(deck, '2027-03-10T04:00Z')).toEqual(picks(deck, '2027-03-11T03:00Z'));
  expect(picks(deckWith(), '2027-03-10T09:00Z')).not.toEqual(
    picks(deckWith(), '2027-03-11T09:00Z'),
  );
});

test('due and weak cards come first, then new ones, before any that is known', () => {
  const [due, missed, firstNew, secondNew, ...known] = ids;
  const deck = deckWith(
    answered(due, ['2027-03-08T09:00Z', 3]),
    answered(missed, ['2027-03-10T03:59Z', 1]),
    ...known.map(knownWell),
  );
  const picked = picks(deck, '2027-03-10T09:00Z');
  expect(new Set(picked.slice(0, 2))).toEqual(new Set([due, missed]));
  expect(new Set(picked.slice(2, 4))).toEqual(new Set([firstNew, secondNew]));
});

test('when all 160 have been seen, any five qualify', () => {
  expect(new Set(picks(deckWith(...ids.map(knownWell)), '2027-03-10T09:00Z')).size).toBe(5);
});
