import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { LARGE_TEXT_SCALE, type Palette, palettes, size, space } from '@/constants/theme';

import { useTextScale } from './useTextScale';

interface Theme {
  colors: Palette;
  isDark: boolean;
  textScale: number;
  isLargeText: boolean;
  /** The width between the gutters. */
  contentWidth: number;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const textScale = useTextScale();
  const { width } = useWindowDimensions();
  const theme: Theme = {
    colors: isDark ? palettes.dark : palettes.light,
    isDark,
    textScale,
    isLargeText: textScale > LARGE_TEXT_SCALE,
    contentWidth: Math.min(width, size.column) - 2 * space.gutter,
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}
