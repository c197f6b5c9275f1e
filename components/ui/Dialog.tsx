import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TapGuard } from './TapGuard';

const DISC_SIZE = 64;

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog({ cancelLabel = 'Cancel', isDestructive, ...props }: Props): ReactElement {
  const { colors, isLargeText } = useTheme();
  const isStill = useReducedMotion();
  const half = !isLargeText && styles.fill;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={props.onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <TapGuard
            style={[
              styles.dialog,
              { backgroundColor: colors.night, borderColor: colors.nightBorder },
            ]}
          >
            <View style={[styles.disc, { backgroundColor: colors.nightFill }]}>
              <Icon name={props.icon} color={isDestructive ? 'nightDanger' : 'leadBar'} size={30} />
            </View>
            <AppText
              variant="heading"
              role="heading"
              color="onLead"
              mostScale={1.5}
              style={styles.centred}
            >
              {props.title}
            </AppText>
            <AppText variant="note" color="leadLabel" style={styles.centred}>
              {props.message}
            </AppText>
            {props.children}
            <View style={[styles.buttons, !isLargeText && styles.sideBySide]}>
              <Button
                testID="dialog-cancel"
                kind="nightQuiet"
                label={cancelLabel}
                onPress={props.onCancel}
                style={half}
              />
              <Button
                testID="dialog-confirm"
                kind={isDestructive ? 'nightDanger' : 'bright'}
                label={props.confirmLabel}
                onPress={props.onConfirm}
                style={half}
              />
            </View>
          </TapGuard>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: size.target,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.dialog,
    borderWidth: 1,
    padding: space.xl,
    gap: space.md,
  },
  disc: {
    alignSelf: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centred: { textAlign: 'center' },
  buttons: { gap: space.md, marginTop: space.sm },
  sideBySide: { flexDirection: 'row' },
});
