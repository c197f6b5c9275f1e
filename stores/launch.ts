import { create } from 'zustand';

import { catalog } from '@/services/catalog';
import { claimStorage } from '@/services/soleWriter';
import type { KeyValueStorage } from '@/services/storage/keyValue';
import { openProgressStore } from '@/services/storage/progressStore';
import { NewerFormatError } from '@/services/storage/records';

import { connect, save } from './connection';
import { applyContentUpdate } from './contentUpdate';
import { clockExam, publishExam } from './exam';
import { publishProgress } from './progress';
import { endSession } from './session';
import { beginDay } from './time';
import { showToast } from './toast';

export type Obstacle = 'read-failed' | 'newer-format' | 'other-tab';

export const useLaunch = create<{ status: 'loading' | 'ready' | Obstacle }>(() => ({
  status: 'loading',
}));

let latestLaunch = 0;

function halt(status: 'loading' | Obstacle): number {
  useLaunch.setState({ status });
  connect(null);
  return (latestLaunch += 1);
}

function reportDamage(): void {
  save();
  showToast({
    title: 'Some saved progress was damaged',
    message: 'The unreadable part has been kept aside. Everything else is as you left it.',
  });
}

export async function launch(storage: KeyValueStorage): Promise<void> {
  const thisLaunch = halt('loading');
  claimStorage(() => halt('other-tab'));
  let isDamaged = false;
  try {
    const store = await openProgressStore(storage, () => {
      isDamaged = true;
      // Nothing may be written before the launch succeeds.
      if (useLaunch.getState().status === 'ready') reportDamage();
    });
    if (thisLaunch !== latestLaunch) return;
    connect(store);
    applyContentUpdate(store, catalog);
    publishProgress();
    endSession();
    publishExam();
    await beginDay();
    clockExam();
    save();
    if (isDamaged) reportDamage();
    useLaunch.setState({ status: 'ready' });
  } catch (error) {
    if (thisLaunch === latestLaunch)
      halt(error instanceof NewerFormatError ? 'newer-format' : 'read-failed');
  }
}
