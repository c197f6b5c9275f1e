import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useIsOffstage } from '@/hooks/useIsOffstage';
import type { Question } from '@/study/question';

import { Markdown } from './Markdown';
import { VerdictBanner } from './VerdictBanner';

interface Props {
  question: Question;
  chosenIndex: number | null;
  verdictRef?: Ref<View>;
}

export function Explanation({ question, chosenIndex, verdictRef }: Props): ReactElement {
  const isOffstage = useIsOffstage();
  return (
    <View testID={isOffstage ? undefined : 'explanation'} style={styles.explanation}>
      <VerdictBanner ref={verdictRef} question={question} chosenIndex={chosenIndex} />
      <Markdown source={question.explanation} variant="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: space.md, marginTop: space.sm },
});
