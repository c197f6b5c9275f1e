import { answered, wallClockDay, ZONES } from '@/testing/samples';

import { isDue } from './card';
import { addDays, dayKeyAt, localDayAt, momentAt } from './localDay';
import { nextDueMs } from './reviewQueue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

const QUARTER_MS = 15 * MINUTE_MS;
const START_HOURS = [0, 1, 2, 3, 4, 5, 6];

/** The UTC midnights of 2027 that begin a day with a clock change. */
function changeDays(zone) {
  const offset = new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' });
  const offsetAt = (ms) => offset.format(ms).split(' ')[1];
  return Array.from({ length: 365 }, (_, day) => Date.UTC(2027, 0, 1 + day)).filter(
    (ms) => offsetAt(ms) !== offsetAt(ms + DAY_MS),
  );
}

const quartersAround = (ms) =>
  Array.from({ length: 192 }, (_, index) => ms - 12 * HOUR_MS + index * QUARTER_MS);

// With the changes of Date's own zone, which on a phone stays behind after travel.
describe.each([...ZONES, null])('in %s', (zone) => {
  const expectedDay = wallClockDay(zone ?? process.env.TZ);
  const days = [...new Set([...changeDays(zone ?? process.env.TZ), ...changeDays(process.env.TZ)])];

  test('the day follows the wall clock at every start hour', () => {
    const instants = days.flatMap(quartersAround);
    expect(instants.length).toBeGreaterThan(380);
    for (const startHour of START_HOURS) {
      expect(instants.map((ms) => dayKeyAt(ms, { zone, startHour }))).toEqual(
        instants.map((ms) => expectedDay(ms, startHour)),
      );
    }
  });

  test('a card is offered from the first instant of its due day', () => {
    for (const startHour of START_HOURS) {
      for (const dueMs of days.flatMap((ms) => [ms, ms + DAY_MS])) {
        const rule = { zone, startHour };
        const card = {
          ...answered('q', ['2026-12-01T12:00Z', 3]),
          due: new Date(dueMs).toISOString(),
        };
        const firstMs = quartersAround(dueMs - DAY_MS).find(
          (ms) => expectedDay(ms, startHour) === expectedDay(dueMs, startHour),
        );
        expect(nextDueMs([card], rule)).toBe(firstMs);
        expect(isDue(card, momentAt(firstMs, rule))).toBe(true);
        expect(isDue(card, momentAt(firstMs - 1, rule))).toBe(false);
      }
    }
  });
});

test('days with a clock change last 23 and 25 hours', () => {
  const hours = (iso) => {
    const { startMs, endMs } = localDayAt(Date.parse(iso), { zone: 'Europe/London', startHour: 4 });
    return (endMs - startMs) / HOUR_MS;
  };
  expect([hours('2027-03-27T12:00Z'), hours('2027-10-30T12:00Z')]).toEqual([23, 25]);
});

test('day keys cross months and leap days', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual([
    '2028-02-29',
    '2026-12-31',
  ]);
});
