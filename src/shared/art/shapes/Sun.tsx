import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { Positioned, type ShapeProps } from './Positioned';

/** A disc of radius 22 inside a halo, centred on its position. */
export function Sun({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Circle r={34} fill={color} opacity={0.25} />
      <Circle r={22} fill={color} />
    </Positioned>
  );
}
