import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends PropsWithChildren {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays within thumb's reach, below it. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({ header, footer, scrollRef, children }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  // Under a tab, the tab bar clears the home bar.
  const scrollEnd = space.xl + (header && !footer ? bottom : 0);
  return (
    <View style={[styles.fill, insets, { backgroundColor: colors.page }]}>
      {header && <View style={styles.column}>{header}</View>}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, { paddingBottom: scrollEnd }]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.card,
              borderColor: colors.hairline,
              paddingBottom: space.md + bottom,
            },
          ]}
        >
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  content: { paddingTop: space.sm, gap: space.row },
  footer: { borderTopWidth: 1, paddingTop: space.md },
});
