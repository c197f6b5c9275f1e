import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

/** YYYY-MM-DD, so that keys sort and compare as text. */
export type DayKey = string;

export interface DayRule {
  /** An IANA name, or null for the zone that `Date` itself is in. */
  zone: string | null;
  startHour: number;
}

export interface LocalDay {
  key: DayKey;
  rule: DayRule;
  startMs: number;
  endMs: number;
}

/** An instant with its local day, worked out once because zone look-ups are slow on phones. */
export interface Moment {
  ms: number;
  day: LocalDay;
}

function utcOffsetMs(ms: number, zone: string | null): number {
  if (zone === null) return -new Date(ms).getTimezoneOffset() * MINUTE_MS;
  // Not toZonedTime: it passes through Date's own zone, and is an hour out where that one skips.
  return -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(ms, zone, 'xxx')}`);
}

/** A date whose UTC fields read as the clock on the wall. */
export function wallClock(ms: number, zone: string | null): Date {
  return new Date(ms + utcOffsetMs(ms, zone));
}

function utcDayKey(ms: number): DayKey {
  return new Date(ms).toISOString().slice(0, 10);
}

export function monthOf(key: DayKey): string {
  return key.slice(0, 7);
}

export function addDays(key: DayKey, days: number): DayKey {
  return utcDayKey(Date.parse(key) + days * DAY_MS);
}

export function daysBetween(earlier: DayKey, later: DayKey): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export function dayKeyAt(ms: number, { zone, startHour }: DayRule): DayKey {
  return utcDayKey(wallClock(ms, zone).getTime() - startHour * HOUR_MS);
}

export function dayStartMs(key: DayKey, rule: DayRule): number {
  const wallMs = Date.parse(key) + rule.startHour * HOUR_MS;
  const offsets = [-DAY_MS, DAY_MS].map((shift) => utcOffsetMs(wallMs + shift, rule.zone));
  const latestMs = wallMs - Math.min(...offsets);
  let startMs = wallMs - Math.max(...offsets);
  // Near a clock change the hour may be skipped or repeated. Changes fall on quarter hours.
  while (startMs < latestMs && dayKeyAt(startMs, rule) < key) startMs += 15 * MINUTE_MS;
  return startMs;
}

export function localDayAt(ms: number, rule: DayRule): LocalDay {
  const key = dayKeyAt(ms, rule);
  return { key, rule, startMs: dayStartMs(key, rule), endMs: dayStartMs(addDays(key, 1), rule) };
}

/** Keeps the `known` day, the very object, for as long as it holds. */
export function momentAt(ms: number, rule: DayRule, known?: LocalDay): Moment {
  const holds =
    known?.rule.zone === rule.zone &&
    known.rule.startHour === rule.startHour &&
    known.key === dayKeyAt(ms, rule);
  return { ms, day: holds ? known : localDayAt(ms, rule) };
}
