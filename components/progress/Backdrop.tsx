import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { defer, useModule } from '@/hooks/useModule';

import { loadSkia } from './loadSkia';
import type { Drawing } from './SkiaDrawing';

const skia = defer(loadSkia);

/** Draws behind real text and controls, which work before Skia has loaded and for screen readers. */
export function Backdrop(drawing: Drawing): ReactElement {
  const SkiaDrawing = useModule(skia).module?.SkiaDrawing;
  return (
    <View aria-hidden style={styles.backdrop}>
      {SkiaDrawing && <SkiaDrawing {...drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
