import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { radius, space, tones } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { parseInline } from '@/study/markdown';
import type { Question } from '@/study/question';

import { Inline } from './Inline';
import { Markdown } from './Markdown';
import { verdictOf } from './verdict';

interface Props extends Pick<ViewProps, 'onLayout'> {
  question: Question;
  chosenIndex: number | null;
  verdictRef?: Ref<View>;
}

export function Explanation({ question, chosenIndex, verdictRef, onLayout }: Props): ReactElement {
  const { colors } = useTheme();
  const correct = chosenIndex === question.correctIndex;
  const { word, icon, tone } = verdictOf(chosenIndex, correct);
  const { ink, tint } = tones[tone];
  return (
    <View testID="explanation" onLayout={onLayout} style={styles.explanation}>
      <View
        ref={verdictRef}
        accessible
        tabIndex={-1}
        style={[styles.verdict, { backgroundColor: colors[tint], borderColor: colors[ink] }]}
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
      <Markdown source={question.explanation} variant="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: space.md, marginTop: space.sm },
  verdict: { padding: space.md, gap: space.xs, borderRadius: radius.badge, borderLeftWidth: 4 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
