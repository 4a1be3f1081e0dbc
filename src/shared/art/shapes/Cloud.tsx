import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Positioned, type ShapeProps } from './Positioned';

/** About 50 units wide, positioned by the middle of its base. */
export function Cloud({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M-18 0a10 10 0 0 1 4-19a14 14 0 0 1 26-3a11 11 0 0 1 6 22z" fill={color} />
    </Positioned>
  );
}
