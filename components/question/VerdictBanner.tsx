import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, space, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { parseInline } from '@/study/markdown';
import type { Question } from '@/study/question';

import { Inline } from './Inline';
import { verdictOf } from './verdict';

interface Props {
  question: Question;
  chosenIndex: number | null;
  ref?: Ref<View>;
}

export function VerdictBanner({ question, chosenIndex, ref }: Props): ReactElement {
  const { colors } = useTheme();
  const correct = chosenIndex === question.correctIndex;
  const { word, icon, tone } = verdictOf(chosenIndex, correct);
  const { ink, tint } = tones[tone];
  return (
    <View
      ref={ref}
      accessible
      tabIndex={-1}
      style={[styles.banner, { backgroundColor: colors[tint], borderColor: colors[ink] }]}
    >
      <View style={styles.headline}>
        <Icon name={icon} color={ink} size={24} />
        <AppText variant="section" color={ink} role="heading" aria-level={2}>
          {word}
        </AppText>
      </View>
      {!correct && (
        <Inline
          variant="note"
          spans={parseInline(`The right answer is: ${question.options[question.correctIndex]}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, gap: space.xs, borderRadius: radius.badge, borderLeftWidth: 4 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
