import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { moveFocusTo } from '@/services/focus';

/** Takes the screen reader and the keyboard to a view when it appears. */
export function useFocusOnShow(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) moveFocusTo(ref.current);
  }, []);
  return ref;
}
