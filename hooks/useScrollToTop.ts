import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** For a screen that shows one question after another: each starts from its top. */
export function useScrollToTop(subject: unknown): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [subject]);
  return scrollRef;
}
