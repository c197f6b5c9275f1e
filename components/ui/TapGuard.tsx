import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_MS = 300;

interface Props extends ViewProps {
  /** For content that stays mounted: the guard starts again each time this turns true. */
  isArmed?: boolean;
}

/** Lets no touch in just after it appears, where the second half of a double tap would land. */
export function TapGuard({ isArmed = true, style, ...props }: Props): ReactElement {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    if (!isArmed) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isArmed]);
  return <View {...props} style={[style, isArmed && !isSettled && styles.untouchable]} />;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
