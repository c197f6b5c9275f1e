const DEFAULT_FONT_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** React Native for Web ignores the browser's font size setting. */
export function useTextScale(): number {
  return scale;
}
