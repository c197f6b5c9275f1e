import { Activity, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusOnShow } from '@/hooks/useFocusOnShow';
import type { Question } from '@/study/question';

import { Markdown } from './Markdown';

interface Props {
  question: Question;
  /** An upcoming stem is built in idle time and stays hidden, so that Next only has to show it. */
  isUpcoming: boolean;
}

function StemText({ question, isUpcoming }: Props): ReactElement {
  const ref = useFocusOnShow();
  return (
    <View ref={ref} tabIndex={-1} testID={isUpcoming ? undefined : `question-${question.id}`}>
      <Markdown source={question.stem} variant="stem" />
    </View>
  );
}

export function Stem(props: Props): ReactElement {
  return (
    <Activity mode={props.isUpcoming ? 'hidden' : 'visible'}>
      <StemText {...props} />
    </Activity>
  );
}
