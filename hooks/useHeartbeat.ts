import { useEffect } from 'react';
import { AppState } from 'react-native';

import { markForeground, rereadZone } from '@/services/clock';
import { save } from '@/stores/connection';
import { useLaunch } from '@/stores/launch';
import { catchUp } from '@/stores/time';
import { MINUTE_MS, SECOND_MS } from '@/study/units';

function tick(): void {
  if (useLaunch.getState().status === 'ready') catchUp();
}

/** Keeps the day, the due counts and the exam's clock current, whichever screen is open. */
export function useHeartbeat(): void {
  useEffect(() => {
    const timers = [setInterval(tick, SECOND_MS), setInterval(rereadZone, MINUTE_MS)];
    const subscription = AppState.addEventListener('change', (state) => {
      markForeground(state === 'active');
      if (state === 'active') rereadZone();
      tick();
      if (useLaunch.getState().status === 'ready') save();
    });
    return () => {
      timers.forEach(clearInterval);
      subscription.remove();
    };
  }, []);
}
