import { type ReactElement, type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Explanation } from '@/components/question/Explanation';
import { Offstage } from '@/components/ui/Offstage';
import { useFocusOnShow } from '@/hooks/useFocusOnShow';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Question } from '@/study/question';

/** Leaves the last options in view above the verdict. */
const CONTEXT_HEIGHT = 120;

interface Subject {
  question: Question;
  chosenIndex: number | null;
}

interface Props extends Subject {
  isChecked: boolean;
  scrollRef: RefObject<ScrollView | null>;
}

function FocusedExplanation(props: Subject): ReactElement {
  const verdictRef = useFocusOnShow();
  return <Explanation {...props} verdictRef={verdictRef} />;
}

/** The explanation, which Check brings before the eye and the screen reader. */
export function Feedback({ question, chosenIndex, isChecked, scrollRef }: Props): ReactElement {
  const isStill = useReducedMotion();
  const scrolledFor = useRef<Question>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!isChecked || scrolledFor.current === question) return;
    scrolledFor.current = question;
    scrollRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - CONTEXT_HEIGHT),
      animated: !isStill,
    });
  };
  return (
    <Offstage isOff={!isChecked} onLayout={reveal}>
      <FocusedExplanation question={question} chosenIndex={chosenIndex} />
    </Offstage>
  );
}
