import { addDays, type DayKey, daysBetween } from './localDay';

/** Unbroken runs of days with a completed challenge, earliest first. */
export type DayRuns = readonly (readonly [first: DayKey, last: DayKey])[];

export function withDay(runs: DayRuns, day: DayKey): DayRuns {
  const [dayBefore, dayAfter] = [addDays(day, -1), addDays(day, 1)];
  const touching = runs.filter(([first, last]) => last >= dayBefore && first <= dayAfter);
  const joined = [day, ...touching.flat()].sort();
  return [
    ...runs.filter(([, last]) => last < dayBefore),
    [joined[0], joined[joined.length - 1]],
    ...runs.filter(([first]) => first > dayAfter),
  ];
}

/** The latest run stands until a whole day is missed, and also when it ends after today. */
export function streakOn(runs: DayRuns, today: DayKey): number {
  const latest = runs.at(-1);
  return latest && latest[1] >= addDays(today, -1) ? daysBetween(...latest) + 1 : 0;
}
