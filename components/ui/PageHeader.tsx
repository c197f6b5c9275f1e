import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  eyebrow: string;
  title: string;
}

export function PageHeader({ eyebrow, title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <AppText variant="eyebrow" color="secondary">
          {eyebrow}
        </AppText>
        <AppText variant="title" role="heading" mostScale={1.5}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: space.sm },
  words: { flex: 1, gap: 2 },
});
