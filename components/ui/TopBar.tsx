import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props extends PropsWithChildren {
  title?: string;
  /** Turns the back arrow into a cross with this label. */
  closeLabel?: string;
}

export function TopBar({ title, closeLabel, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={closeLabel ? 'close' : 'chevron-back'}
        label={closeLabel ?? 'Back'}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <AppText variant="heading" role="heading" mostScale={1.5} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  title: { flex: 1 },
});
