import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';
import { dismissToast, useToasts } from '@/stores/toast';

import { AppText } from './AppText';
import { Icon } from './Icon';

const SHOWN_MS = 6000;
const DROP = { fromY: -80, ms: 200 };

function ToastCard({ title, message }: { title: string; message: string }): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : DROP.fromY));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    Animated.timing(translateY, { toValue: 0, duration: DROP.ms, useNativeDriver: false }).start();
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [title, message, translateY]);

  const surface = { backgroundColor: colors.night, borderColor: colors.nightBorder };
  return (
    <Animated.View
      role="alert"
      style={[styles.toast, surface, { marginTop: top + space.sm, transform: [{ translateY }] }]}
    >
      <Icon name="information-circle" color="nightWarning" size={24} />
      <View style={styles.words}>
        <AppText variant="rowTitle" color="onLead">
          {title}
        </AppText>
        <AppText variant="small" color="leadLabel">
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

export function ToastHost(): ReactElement | null {
  const toast = useToasts(({ toasts }) => toasts.at(0));
  if (!toast) return null;
  return (
    <View style={styles.host}>
      <ToastCard key={toast.title} {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2 },
});
