import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, type Tone, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

export function IconTile({ name, tone = 'main' }: { name: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].tint] }]}>
      <Icon name={name} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
