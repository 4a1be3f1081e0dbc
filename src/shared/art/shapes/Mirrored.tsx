import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import { CANVAS_SIZE } from '../Canvas';

type Props = { axisX?: number; children: ReactNode };

/** Draws only the reflection of `children` across the vertical line at `axisX`. */
export function Flipped({ axisX = CANVAS_SIZE / 2, children }: Props): ReactElement {
  return <G transform={`matrix(-1 0 0 1 ${axisX * 2} 0)`}>{children}</G>;
}

/** Draws `children` and their reflection. */
export function Mirrored({ axisX, children }: Props): ReactElement {
  return (
    <>
      {children}
      <Flipped axisX={axisX}>{children}</Flipped>
    </>
  );
}
