import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>((set) => {
  const update = (isReduced: boolean): void => set(isReduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return false;
});
