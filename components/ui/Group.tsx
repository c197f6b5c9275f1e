import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with hairlines between them, under a caption. */
export function Group({ caption, children }: PropsWithChildren<{ caption: string }>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      <AppText
        variant="caption"
        color="secondary"
        role="heading"
        aria-level={2}
        style={styles.caption}
      >
        {caption}
      </AppText>
      <Card style={styles.card}>
        {Children.map(
          children,
          (child, index) =>
            child && (
              <View
                style={[styles.row, index > 0 && styles.divided, { borderColor: colors.hairline }]}
              >
                {child}
              </View>
            ),
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, marginBottom: space.sm },
  caption: { marginLeft: space.xs },
  card: { padding: 0, gap: 0 },
  row: { paddingHorizontal: space.lg, paddingVertical: space.row },
  divided: { borderTopWidth: 1 },
});
