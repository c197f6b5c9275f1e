import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { percent } from '@/study/units';

interface Props {
  label: string;
  value: number;
  total: number;
  onLead?: boolean;
}

export function ProgressBar({ label, value, total, onLead }: Props): ReactElement {
  const { colors } = useTheme();
  const filled = percent(value, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      aria-valuetext={`${value} of ${total}`}
      style={[styles.bar, { backgroundColor: onLead ? colors.leadTrack : colors.hairline }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${filled}%`, backgroundColor: onLead ? colors.leadBar : colors.main },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.bar, borderRadius: radius.round },
});
