import { answered } from '@/testing/samples';

import { newCard } from './card';
import { accuracy, mastery, tallyOf } from './mastery';
import { DAY_MS } from './units';

const WHEN = '2027-03-10T09:00Z';
const NOW_MS = Date.parse(WHEN);
const cell = (...grades) =>
  grades.map((grade) => (grade ? answered('q', [WHEN, grade]) : newCard('q')));

test('a cell with no answers is not started', () => {
  expect(mastery(cell(null, null), NOW_MS)).toBeNull();
  expect(accuracy(tallyOf(cell(null)))).toBeNull();
});

test('a cell just answered wrong is 0', () => {
  expect(mastery(cell(1, 1, 1), NOW_MS)).toBe(0);
});

test('a cell just answered right is 100, and fades', () => {
  expect([0, 2.4, 21.6].map((days) => mastery(cell(3, 3, 3), NOW_MS + days * DAY_MS))).toEqual([
    100, 90, 50,
  ]);
});

test('unseen cards lower mastery but not accuracy', () => {
  expect(mastery(cell(3, 1, null, null), NOW_MS)).toBe(25);
  expect(accuracy(tallyOf(cell(3, 1, null, null)))).toBe(50);
});
