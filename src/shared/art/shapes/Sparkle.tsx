import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Positioned, type ShapeProps } from './Positioned';

/** 20 units wide, centred on its position. */
export function Sparkle({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M0-10Q1.6-1.6 10 0Q1.6 1.6 0 10Q-1.6 1.6-10 0Q-1.6-1.6 0-10z" fill={color} />
    </Positioned>
  );
}
