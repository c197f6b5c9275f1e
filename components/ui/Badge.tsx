import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, type Tone, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

export interface BadgeProps {
  text: string;
  tone: Tone;
}

export function Badge({ text, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      variant="eyebrow"
      color={tones[tone].ink}
      style={[styles.badge, { backgroundColor: colors[tones[tone].tint] }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    overflow: 'hidden',
  },
});
