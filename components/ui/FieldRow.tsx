import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { radius, size, space, textVariants } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface Field {
  icon?: IconName;
  label: string;
  hint?: string;
}

/** A label with its control, which drops below it when text is large. */
export function FieldRow({ icon, label, hint, children }: PropsWithChildren<Field>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.row, !isLargeText && styles.sideBySide]}>
      {icon && !isLargeText && <IconTile name={icon} />}
      <View style={!isLargeText && styles.words}>
        <AppText variant="rowTitle">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="small" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** The box shared by text inputs and pickers. */
export function useControlStyle(): TextStyle {
  const { colors, textScale } = useTheme();
  return {
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    // A picker cannot wrap, and its longest choice must fit the narrowest screen.
    fontSize: textVariants.body.fontSize * Math.min(textScale, 1.5),
  };
}

const styles = StyleSheet.create({
  row: { gap: space.md, minHeight: size.target },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
