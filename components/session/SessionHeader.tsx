import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';

interface Props {
  title: string;
  position: number;
  total: number;
}

export function SessionHeader({ title, position, total }: Props): ReactElement {
  return (
    <TopBar closeLabel="Leave session">
      <View style={styles.progress}>
        <View style={styles.words}>
          <AppText
            variant="eyebrow"
            color="secondary"
            role="heading"
            mostScale={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText variant="rowTitle" mostScale={1.5}>{`${position + 1}/${total}`}</AppText>
        </View>
        <ProgressBar label="Question" value={position + 1} total={total} />
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
