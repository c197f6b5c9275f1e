import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FILES } from '@/constants/fonts';

void preventAutoHideAsync();

/** Holds the splash until progress and fonts are in. Text drawn before its font keeps the wrong one. */
export function useSplash(isLoading: boolean): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const canDraw = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (canDraw && !isLoading) hide();
  }, [canDraw, isLoading]);
  return canDraw;
}
