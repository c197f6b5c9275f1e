import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.disc, { backgroundColor: colors.card }]}>
      <Icon name={icon} color="secondary" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
