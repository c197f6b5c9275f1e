import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_MS = 300;

/** Lets no touch in just after it appears, where the second half of a double tap would land. */
export function TapGuard({ style, ...props }: ViewProps): ReactElement {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} style={[style, !isSettled && styles.untouchable]} />;
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
