import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Offstage } from '@/components/ui/Offstage';
import { space } from '@/constants/theme';
import { optionOrder, type Question } from '@/study/question';

import { Option, type OptionLook } from './Option';
import { Stem } from './Stem';

interface Props {
  question: Question;
  /** The one that Next leads to. */
  upcoming?: Question;
  shuffleSeed: string;
  chosenIndex: number | null;
  /** Without it the question is closed, and the right answer shows. */
  onChoose?: (index: number) => void;
}

export function QuestionView({
  question,
  upcoming,
  shuffleSeed,
  chosenIndex,
  onChoose,
}: Props): ReactElement {
  const lookOf = (index: number): OptionLook => {
    const isChosen = index === chosenIndex;
    if (onChoose) return isChosen ? 'chosen' : 'open';
    if (index === question.correctIndex) return isChosen ? 'chosenRight' : 'right';
    return isChosen ? 'chosenWrong' : 'open';
  };
  return (
    <View style={styles.question}>
      <View>
        {[question, upcoming].map(
          (each) =>
            each && (
              <Offstage key={each.id} isOff={each !== question}>
                <Stem question={each} />
              </Offstage>
            ),
        )}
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
