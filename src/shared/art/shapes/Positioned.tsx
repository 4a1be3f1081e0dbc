import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

export type Position = { x: number; y: number; scale?: number; rotate?: number; opacity?: number };
export type ShapeProps = Position & { color: string };

type Props = Position & { children: ReactNode };

/** Moves the origin of `children` to (`x`, `y`), then rotates and scales them about it. */
export function Positioned({
  x,
  y,
  scale = 1,
  rotate = 0,
  opacity,
  children,
}: Props): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotate}) scale(${scale})`} opacity={opacity}>
      {children}
    </G>
  );
}
