import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuard {
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
}

/** Holds back every way of leaving the screen until the learner confirms. */
export function useLeaveGuard(isArmed: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isArmed, ({ data }) => setHeld(data.action));
  return {
    isAsking: isArmed && held !== null,
    stay: () => setHeld(null),
    leave: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
  };
}
