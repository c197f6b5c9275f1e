import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface FigureTile {
  icon: IconName;
  value: string;
  label: string;
}

export function FigureTiles({ tiles }: { tiles: FigureTile[] }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.tiles, !isLargeText && styles.sideBySide]}>
      {tiles.map(({ icon, value, label }) => (
        <Card key={label} accessible style={!isLargeText && styles.half}>
          <IconTile name={icon} />
          <View>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="small" color="secondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.row },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
