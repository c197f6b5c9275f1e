import { catalog } from '@/services/catalog';
import { completeIfAnswered, type DailyChallenge, pickChallenge } from '@/study/challenge';

import { progressStore } from './connection';
import { commitProgress, progressState } from './progress';

export function keepChallenge(challenge: DailyChallenge): void {
  progressStore().putChallenge(challenge);
  if (challenge.date === progressState.getState().now.day.key)
    progressState.setState({ challenge });
}

/** A new day's picks are fixed before this first waits, and so before any answer of that day. */
export async function loadTodaysChallenge(): Promise<void> {
  const store = progressStore();
  const { day } = progressState.getState().now;
  progressState.setState({ challenge: null });
  const stored = store.mayHaveChallenge(day.key) ? await store.getChallenge(day.key) : null;

  const { deck, now, challenge: shown } = progressState.getState();
  const isOvertaken = store !== progressStore() || now.day.key !== day.key || shown !== null;
  if (isOvertaken) return;
  const challenge = stored ? completeIfAnswered(stored, catalog) : pickChallenge(deck, day);
  if (challenge === stored) return progressState.setState({ challenge });
  keepChallenge(challenge);
  commitProgress();
}
