import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** For content that must not wrap. It scrolls, and takes a keyboard stop, only if it overflows. */
export function Sideways({
  overflows,
  children,
}: PropsWithChildren<{ overflows: boolean }>): ReactElement {
  return overflows ? (
    <ScrollView horizontal persistentScrollbar tabIndex={0}>
      <View>{children}</View>
    </ScrollView>
  ) : (
    <>{children}</>
  );
}
