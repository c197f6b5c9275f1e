import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';

interface Props extends PropsWithChildren {
  position: number;
  total: number;
  onMove: (position: number) => void;
}

/** Previous and Next, side by side where they fit. */
export function Stepper({ position, total, onMove, children }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const share = isLargeText ? styles.natural : styles.equal;
  return (
    <View style={styles.row}>
      <Button
        kind="quiet"
        label="Previous"
        disabled={position === 0}
        onPress={() => onMove(position - 1)}
        style={share}
      />
      {children}
      <Button
        label="Next"
        disabled={position === total - 1}
        onPress={() => onMove(position + 1)}
        style={share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  equal: { flex: 1 },
  natural: { flexGrow: 1 },
});
