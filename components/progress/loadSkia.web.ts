/** Skia's modules need CanvasKit in place before they are imported. It is served with the app. */
export async function loadSkia(): Promise<typeof import('./SkiaDrawing')> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import('./SkiaDrawing');
}
