import { Canvas, Circle, Line, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { radius } from '@/constants/theme';

export interface Point {
  x: number;
  y: number;
}

/** Shapes in points, so that layout is worked out without Skia. */
export interface Drawing {
  width: number;
  height: number;
  tiles?: (Point & { width: number; height: number; color: string })[];
  lines?: { p1: Point; p2: Point; color: string; strokeWidth: number }[];
  dots?: { cx: number; cy: number; r: number; color: string }[];
}

export function SkiaDrawing({
  width,
  height,
  tiles = [],
  lines = [],
  dots = [],
}: Drawing): ReactElement {
  return (
    <Canvas style={{ width, height }}>
      {tiles.map((tile, index) => (
        <RoundedRect key={index} {...tile} r={radius.badge} />
      ))}
      {lines.map((line, index) => (
        <Line key={index} {...line} strokeCap="round" />
      ))}
      {dots.map((dot, index) => (
        <Circle key={index} {...dot} />
      ))}
    </Canvas>
  );
}
