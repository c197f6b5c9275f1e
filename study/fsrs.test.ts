import * as fc from 'fast-check';

import figures from '@/testing/fsrs-figures.json';

import { newCardState, retrievability, schedule } from './fsrs';
import { DAY_MS, MINUTE_MS } from './units';

const NOW = new Date('2027-03-10T09:00:00Z');
const later = (ms) => new Date(NOW.getTime() + ms);
const waitOf = (card) => Date.parse(card.due) - Date.parse(card.lastReview);

function expectFigures(card, stability, difficulty, intervalDays) {
  expect(Math.abs(card.stability / stability - 1)).toBeLessThan(1e-6);
  expect(Math.abs(card.difficulty - difficulty)).toBeLessThan(0.006);
  expect(waitOf(card)).toBe(intervalDays === null ? 10 * MINUTE_MS : intervalDays * DAY_MS);
}

test.each(figures.first)('a first grade $grade at $retention matches the reference', (row) => {
  expectFigures(
    schedule(newCardState('q'), row.grade, NOW, row.retention),
    row.stability,
    row.difficulty,
    row.intervalDays,
  );
});

test.each(figures.later)('grade $grade at stability $stability matches the reference', (row) => {
  const card = { ...newCardState('q'), ...row, state: 'review', lastReview: NOW.toISOString() };
  const now = later(Math.round(row.elapsedDays * DAY_MS));
  expect(retrievability(card, now.getTime())).toBeCloseTo(row.retrievability, 7);
  expectFigures(
    schedule(card, row.grade, now, row.retention),
    row.nextStability,
    row.nextDifficulty,
    row.intervalDays,
  );
});

test('every Again is a lapse: learning at first, relearning after', () => {
  const first = schedule(newCardState('q'), 1, NOW, 0.9);
  const second = schedule(first, 1, NOW, 0.9);
  expect(first).toMatchObject({ state: 'learning', lapses: 1, reps: 1 });
  expect(second).toMatchObject({ state: 'relearning', lapses: 2, reps: 2 });
  expect(schedule(second, 2, NOW, 0.9)).toMatchObject({ state: 'review', lapses: 2, reps: 3 });
});

test('a clock set back counts as no time elapsed', () => {
  const card = schedule(newCardState('q'), 3, NOW, 0.9);
  expect(schedule(card, 3, later(-30 * DAY_MS), 0.9).stability).toBe(2.4);
});

test('any history keeps the card within its bounds', () => {
  const step = fc.record({
    grade: fc.integer({ min: 1, max: 4 }),
    gapMs: fc.oneof(
      fc.integer({ min: -DAY_MS, max: DAY_MS }),
      fc.integer({ min: 0, max: 2000 * DAY_MS }),
    ),
    percent: fc.integer({ min: 80, max: 95 }),
  });
  const holds = (steps) => {
    let card = newCardState('q');
    let ms = 0;
    for (const { grade, gapMs, percent } of steps) {
      ms += gapMs;
      const outcomes = [1, 2, 3, 4].map((each) => schedule(card, each, later(ms), percent / 100));
      const days = [1, ...outcomes.slice(1).map((outcome) => waitOf(outcome) / DAY_MS), 365];
      expect(days).toEqual([...days].sort((a, b) => a - b));
      if (card.reps > 0) expect(outcomes[0].stability).toBeLessThanOrEqual(card.stability);
      card = outcomes[grade - 1];
      expect(card.stability > 0 && Number.isFinite(card.stability)).toBe(true);
      expect(card.difficulty >= 1 && card.difficulty <= 10).toBe(true);
    }
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 60, size: 'max' }), holds), {
    seed: 1,
    numRuns: 150,
  });
});
