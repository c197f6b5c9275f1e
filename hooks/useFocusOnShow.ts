import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { moveFocusTo } from '@/services/focus';

import { useIsOffstage } from './useIsOffstage';

/** Takes the screen reader and the keyboard to a view when it appears. */
export function useFocusOnShow(): RefObject<View | null> {
  const ref = useRef<View>(null);
  const isOffstage = useIsOffstage();
  useEffect(() => {
    if (!isOffstage && ref.current) moveFocusTo(ref.current);
  }, [isOffstage]);
  return ref;
}
