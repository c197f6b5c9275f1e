import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { type Field, FieldRow } from './FieldRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Field {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: the platforms' own are under 44 pt. */
export function ToggleRow({ isOn, onChange, ...field }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable role="switch" label={field.label} checked={isOn} onPress={() => onChange(!isOn)}>
      <FieldRow {...field}>
        <View
          style={[
            styles.track,
            isOn && styles.on,
            { backgroundColor: isOn ? colors.main : colors.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.card }]}>
            {isOn && <Icon name="checkmark" color="main" size={16} />}
          </View>
        </View>
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
