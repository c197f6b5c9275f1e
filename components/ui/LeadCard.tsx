import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface Props extends PropsWithChildren {
  label: string;
  figure: ReactNode;
  bar?: { label: string; value: number; total: number };
  note: ReactNode;
}

export function LeadCard({ label, figure, bar, note, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.lead }]}>
      <View style={styles.head}>
        <AppText variant="caption" color="leadLabel">
          {label}
        </AppText>
        <AppText variant="figure" color="onLead" mostScale={1.5}>
          {figure}
        </AppText>
      </View>
      {bar && <ProgressBar {...bar} onLead />}
      <AppText variant="note" color="leadLabel">
        {note}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.gutter, gap: space.md },
  head: { gap: space.xs },
});
