import { format } from 'date-fns/format';

import { daysBetween, type DayKey, wallClock } from './localDay';
import type { Subtopic, Topic } from './question';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './units';

export const TOPIC_NAMES: Record<Topic, string> = {
  fundamentals: 'Fundamentals',
  practical: 'Practical Skills',
  pitfalls: 'Common Pitfalls',
  advanced: 'Advanced Concepts',
};

export const SUBTOPIC_NAMES: Record<Subtopic, string> = {
  basics: 'Basics',
  traversal: 'Traversal',
  recursion: 'Recursion',
  bst: 'BST',
  balancing: 'Balancing',
  heaps: 'Heaps',
  tries: 'Tries',
  indexes: 'Indexes',
};

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function waitInWords(waitMs: number): string {
  return waitMs < DAY_MS
    ? counted(Math.ceil(waitMs / MINUTE_MS), 'minute')
    : counted(Math.round(waitMs / DAY_MS), 'day');
}

function minutesAndSeconds(seconds: number): [number, number] {
  return [Math.floor(seconds / 60), seconds % 60];
}

export function durationText(ms: number): string {
  const [minutes, seconds] = minutesAndSeconds(Math.round(ms / SECOND_MS));
  if (minutes === 0) return `${seconds} sec`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} sec`;
}

export function countdownText(ms: number): string {
  return minutesAndSeconds(Math.ceil(ms / SECOND_MS))
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function hourText(hour: number, minute: number = 0): string {
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}

export function dateText(day: DayKey, pattern: string = 'd MMM'): string {
  // Noon exists on every date, whatever zone Date is in.
  return format(new Date(`${day}T12:00:00`), pattern);
}

function wallDateAndTime(ms: number, zone: string | null): [DayKey, string] {
  const wall = wallClock(ms, zone);
  return [wall.toISOString().slice(0, 10), hourText(wall.getUTCHours(), wall.getUTCMinutes())];
}

export function dateTimeText(ms: number, zone: string | null): string {
  const [date, time] = wallDateAndTime(ms, zone);
  return `${dateText(date, 'd MMM yyyy')}, ${time}`;
}

/** For "due …". Today and tomorrow are the calendar's, as they are in speech. */
export function dueText(dueMs: number, nowMs: number, zone: string | null): string {
  if (dueMs <= nowMs) return 'now';
  const [date, time] = wallDateAndTime(dueMs, zone);
  const daysAhead = daysBetween(wallDateAndTime(nowMs, zone)[0], date);
  return `${['today', 'tomorrow'][daysAhead] ?? dateText(date, 'EEE d MMM')} at ${time}`;
}
