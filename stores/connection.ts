import type { ProgressStore } from '@/services/storage/progressStore';

import { showToast } from './toast';

let connected: ProgressStore | null = null;
let isFailing = false;

export function connect(store: ProgressStore | null): void {
  connected?.close();
  connected = store;
  isFailing = false;
}

export function progressStore(): ProgressStore {
  if (!connected) throw new Error('Progress is not loaded');
  return connected;
}

/** Writes what has changed, and says so once for each spell of failures. */
export function save(): void {
  progressStore()
    .flush()
    .then(
      () => {
        isFailing = false;
      },
      () => {
        if (isFailing) return;
        isFailing = true;
        showToast({
          title: 'Couldn’t save your progress',
          message:
            'You can carry on, and saving will be tried again. The device may be out of space.',
        });
      },
    );
}
