export function loadSkia(): Promise<typeof import('./SkiaDrawing')> {
  return import('./SkiaDrawing');
}
