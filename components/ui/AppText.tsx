import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  type TextVariant,
  type TextVariantName,
  textVariants,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariantName;
  color?: ColorName;
  /** For text that is large already, or that has no room to grow. */
  mostScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  mostScale = Infinity,
  style,
  ...props
}: Props): ReactElement {
  const { colors, textScale } = useTheme();
  const base: TextVariant = textVariants[variant];
  const scale = Math.min(textScale, mostScale);
  const scaled = scale !== 1 && {
    fontSize: base.fontSize * scale,
    lineHeight: base.lineHeight * scale,
  };
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={[styles[variant], scaled, { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create(textVariants);
