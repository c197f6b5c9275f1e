import { type ReactElement, type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Explanation } from '@/components/question/Explanation';
import { useFocusOnShow } from '@/hooks/useFocusOnShow';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Question } from '@/study/question';

/** Leaves the last options in view above the verdict. */
const CONTEXT_HEIGHT = 120;

interface Props {
  question: Question;
  chosenIndex: number | null;
  isUpcoming: boolean;
  scrollRef: RefObject<ScrollView | null>;
}

/** The explanation just after Check, brought before the eye and the screen reader. */
export function Feedback({ scrollRef, ...props }: Props): ReactElement {
  const verdictRef = useFocusOnShow();
  const isStill = useReducedMotion();
  const scrolledFor = useRef<Question>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (props.isUpcoming || scrolledFor.current === props.question) return;
    scrolledFor.current = props.question;
    scrollRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - CONTEXT_HEIGHT),
      animated: !isStill,
    });
  };
  return <Explanation {...props} verdictRef={verdictRef} onLayout={reveal} />;
}
