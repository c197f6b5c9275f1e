import { deviceZone } from '@/services/clock';
import { type Moment, momentAt } from '@/study/localDay';
import { MINUTE_MS } from '@/study/units';

import { loadTodaysChallenge } from './challenge';
import { progressStore } from './connection';
import { clockExam } from './exam';
import { progressState } from './progress';

function readClock(): Moment {
  const { settings, now } = progressState.getState();
  return momentAt(Date.now(), { zone: deviceZone(), startHour: settings.dayStartHour }, now.day);
}

function looksDifferent(shown: Moment, now: Moment): boolean {
  const { dueCards } = progressStore();
  return (
    now.day !== shown.day ||
    Math.floor(now.ms / MINUTE_MS) !== Math.floor(shown.ms / MINUTE_MS) ||
    dueCards(now).length !== dueCards(shown).length
  );
}

export function beginDay(now: Moment = readClock()): Promise<void> {
  progressState.setState({ now });
  progressStore().beginDay(now.day.key);
  return loadTodaysChallenge();
}

/** Timers stop in the background, so every action calls this as well as every tick. */
export function catchUp(): Moment {
  const now = readClock();
  const shown = progressState.getState().now;
  if (now.day.key !== shown.day.key) {
    // If the challenge cannot be read, its card tries again when tapped and reports a failure.
    beginDay(now).catch(() => undefined);
  } else if (looksDifferent(shown, now)) {
    progressState.setState({ now });
  }
  clockExam();
  return now;
}
