import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { OffstageContext, useIsOffstage } from '@/hooks/useIsOffstage';

interface Props extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  isOff: boolean;
}

/** While off, builds its children out of sight in idle time, so that a tap only has to show them. */
export function Offstage({ isOff, onLayout, children }: Props): ReactElement {
  const isParentOff = useIsOffstage();
  const idleChildren = useDeferredValue(children, null);
  return (
    <View aria-hidden={isOff} onLayout={onLayout} style={isOff && styles.off}>
      <OffstageContext value={isOff || isParentOff}>
        {isOff ? idleChildren : children}
      </OffstageContext>
    </View>
  );
}

const styles = StyleSheet.create({
  off: Platform.select<ViewStyle>({
    // A browser still lays this out. Phones have no `visibility` to keep a keyboard out of it.
    web: { height: 0, overflow: 'hidden', visibility: 'hidden' } as ViewStyle,
    default: { display: 'none' },
  }),
});
