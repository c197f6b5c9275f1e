import { FONT_FILES } from '@/constants/fonts';

for (const [family, url] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url(${url})`, { display: 'block' });
  document.fonts.add(face);
  void face.load();
}

/** There is no splash, and browsers redraw text when its font arrives, so nothing waits. */
export function useSplash(_isLoading: boolean): boolean {
  return true;
}
