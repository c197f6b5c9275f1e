import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { size } from '@/constants/theme';

interface Props extends PropsWithChildren {
  /** What a screen reader says. No control is made without it. */
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  role?: 'button' | 'radio' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** React Native for Web waits 50 ms before it shows a press. Phones do not. */
const AT_ONCE = { delayPressIn: 0 };

export function Touchable({
  label,
  role = 'button',
  checked,
  style,
  ...props
}: Props): ReactElement {
  // Browsers press only real buttons on Space.
  const spaceKey = role !== 'button' && {
    onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }): void => {
      if (event.nativeEvent.key !== ' ' || props.disabled) return;
      event.preventDefault();
      props.onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...spaceKey}
      {...AT_ONCE}
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.65 },
});
