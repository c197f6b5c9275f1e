import { wallClock } from '@/study/localDay';

/** Null until first asked for: `Date` has the right zone at launch, and starting Intl is slow. */
let zone: string | null = null;
let awayMs = 0;
let awaySinceMs: number | null = null;

export function deviceZone(): string | null {
  return zone;
}

/** On phones `Date` keeps its launch zone after travel, but a new Intl formatter asks the system. */
export function rereadZone(): void {
  zone = new Intl.DateTimeFormat().resolvedOptions().timeZone ?? null;
  try {
    wallClock(Date.now(), zone);
  } catch {
    // A system can report a zone that its own Intl then rejects.
    zone = null;
  }
}

export function markForeground(isForeground: boolean): void {
  if (isForeground && awaySinceMs !== null) awayMs += performance.now() - awaySinceMs;
  awaySinceMs = isForeground ? null : (awaySinceMs ?? performance.now());
}

/** A stopwatch that pauses in the background and ignores changes to the clock. */
export function activeMs(): number {
  return (awaySinceMs ?? performance.now()) - awayMs;
}
