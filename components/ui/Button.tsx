import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radius, size, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'main', ink: 'onMain' },
  quiet: { fill: 'mainTint', ink: 'main' },
  danger: { fill: 'wrongTint', ink: 'wrong' },
  bright: { fill: 'leadBar', ink: 'night' },
  nightQuiet: { fill: 'nightFill', ink: 'onLead' },
  nightDanger: { fill: 'nightDanger', ink: 'night' },
  disabled: { fill: 'neutralTint', ink: 'secondary' },
} as const satisfies Record<string, { fill: ColorName; ink: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  mostScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({ kind = 'main', mostScale, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = KINDS[props.disabled ? 'disabled' : kind];
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: colors[fill] }, style]}>
      <AppText variant="button" color={ink} mostScale={mostScale} style={styles.label}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
