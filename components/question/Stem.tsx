import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusOnShow } from '@/hooks/useFocusOnShow';
import { useIsOffstage } from '@/hooks/useIsOffstage';
import type { Question } from '@/study/question';

import { Markdown } from './Markdown';

export function Stem({ question }: { question: Question }): ReactElement {
  const ref = useFocusOnShow();
  const isOffstage = useIsOffstage();
  return (
    <View ref={ref} tabIndex={-1} testID={isOffstage ? undefined : `question-${question.id}`}>
      <Markdown source={question.stem} variant="stem" />
    </View>
  );
}
