import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { cardShadow, radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md, boxShadow: cardShadow },
});
