import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useFocusOnShow } from '@/hooks/useFocusOnShow';
import { optionOrder, type Question } from '@/study/question';

import { Markdown } from './Markdown';
import { Option, type OptionLook } from './Option';

interface Props {
  question: Question;
  shuffleSeed: string;
  chosenIndex: number | null;
  /** Without it the question is closed, and the right answer shows. */
  onChoose?: (index: number) => void;
}

export function QuestionView({
  question,
  shuffleSeed,
  chosenIndex,
  onChoose,
}: Props): ReactElement {
  const stemRef = useFocusOnShow(question.id);
  const lookOf = (index: number): OptionLook => {
    const isChosen = index === chosenIndex;
    if (onChoose) return isChosen ? 'chosen' : 'open';
    if (index === question.correctIndex) return isChosen ? 'chosenRight' : 'right';
    return isChosen ? 'chosenWrong' : 'open';
  };
  return (
    <View style={styles.question}>
      <View ref={stemRef} tabIndex={-1} testID={`question-${question.id}`}>
        <Markdown source={question.stem} variant="stem" />
      </View>
      <View role="radiogroup" aria-label="Options" style={styles.options}>
        {optionOrder(question, shuffleSeed).map((index, place) => (
          <Option
            key={place}
            text={question.options[index]}
            index={index}
            look={lookOf(index)}
            onChoose={onChoose}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.lg },
  options: { gap: space.sm },
});
