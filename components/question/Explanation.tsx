import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';
import type { Question } from '@/study/question';

import { Markdown } from './Markdown';
import { VerdictBanner } from './VerdictBanner';

interface Props extends Pick<ViewProps, 'onLayout'> {
  question: Question;
  chosenIndex: number | null;
  /** Being built out of sight, before there is an answer to judge. */
  isUpcoming?: boolean;
  verdictRef?: Ref<View>;
}

export function Explanation({
  question,
  chosenIndex,
  isUpcoming,
  verdictRef,
  onLayout,
}: Props): ReactElement {
  return (
    <View
      testID={isUpcoming ? undefined : 'explanation'}
      onLayout={onLayout}
      style={styles.explanation}
    >
      {!isUpcoming && (
        <VerdictBanner ref={verdictRef} question={question} chosenIndex={chosenIndex} />
      )}
      <Markdown source={question.explanation} variant="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: space.md, marginTop: space.sm },
});
