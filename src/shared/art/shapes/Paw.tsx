import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Mirrored } from './Mirrored';
import { Positioned, type ShapeProps } from './Positioned';

/** 20 units wide, centred on its position. */
export function Paw({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M0-.6c2.6 0 3.6 2 5 3.8c2.2 2.8.8 5.6-1.8 5.6c-1.3 0-2-.7-3.2-.7s-1.9.7-3.2.7c-2.6 0-4-2.8-1.8-5.6c1.4-1.8 2.4-3.8 5-3.8z"
        fill={color}
      />
      <Mirrored axisX={0}>
        <Ellipse cx={-3} cy={-5.4} rx={2.4} ry={3.3} fill={color} transform="rotate(-10 -3 -5.4)" />
        <Ellipse cx={-7.6} cy={-1} rx={2.1} ry={2.9} fill={color} transform="rotate(-25 -7.6 -1)" />
      </Mirrored>
    </Positioned>
  );
}
