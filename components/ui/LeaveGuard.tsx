import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
}

/** While it is on a screen, holds back every way of leaving until the learner confirms. */
export function LeaveGuard(words: Props): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setHeld(data.action));
  if (!held) return null;
  return (
    <Dialog
      {...words}
      icon="exit-outline"
      cancelLabel="Stay"
      confirmLabel="Leave"
      onCancel={() => setHeld(null)}
      onConfirm={() => {
        setHeld(null);
        navigation.dispatch(held);
      }}
    />
  );
}
