import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { cardShadow, radius, space, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** A line of its own under the rest. */
  detail?: string;
  /** What a screen reader says for the children. */
  spokenExtra?: string;
  badges?: BadgeProps[];
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Row({
  icon,
  tone,
  title,
  subtitle,
  detail,
  spokenExtra,
  badges = [],
  style,
  children,
  ...props
}: Props): ReactElement {
  const { colors, isLargeText } = useTheme();
  const label = [title, ...badges.map(({ text }) => text), subtitle, spokenExtra, detail]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      {...props}
      label={label}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    >
      <View style={isLargeText ? styles.stacked : styles.row}>
        <IconTile name={icon} tone={tone} />
        <View style={isLargeText ? styles.wideText : styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
          {children}
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.text} {...badge} />
            ))}
          </View>
        )}
      </View>
      {detail !== undefined && <AppText variant="small">{detail}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md + 2, borderRadius: radius.row, boxShadow: cardShadow },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { alignItems: 'flex-start', gap: space.sm },
  text: { flex: 1, gap: 2 },
  wideText: { alignSelf: 'stretch', gap: 2 },
  badges: { gap: space.xs, alignItems: 'flex-end' },
});
