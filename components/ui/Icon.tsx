import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import glyphs from '@/assets/fonts/icons.json';
import { type ColorName, fonts } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  const { colors } = useTheme();
  const box = { fontSize: size, lineHeight: size, width: size, height: size };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, box, { color: colors[color] }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: fonts.icons, userSelect: 'none', includeFontPadding: false },
});
