import { type Settings, settingsProblem } from '@/study/settings';

import { progressStore } from './connection';
import { publishExam } from './exam';
import { commitProgress, publishProgress } from './progress';
import { beginDay, catchUp } from './time';

/** Gives the reason if the change is refused. */
export function changeSettings(change: Partial<Settings>): string | null {
  const store = progressStore();
  const settings = { ...store.getSettings(), ...change };
  const problem = settingsProblem(settings);
  if (problem) return problem;
  store.putSettings(settings);
  commitProgress();
  catchUp();
  return null;
}

export function resetProgress(): Promise<void> {
  progressStore().resetAll();
  publishProgress();
  publishExam();
  // Storing the day's new challenge also writes the reset.
  return beginDay();
}
