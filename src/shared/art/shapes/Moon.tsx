import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Positioned, type ShapeProps } from './Positioned';

/** A crescent about 40 units high, centred on its position. */
export function Moon({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M2-20a20 20 0 1 0 18 30a17 17 0 0 1-18-30z" fill={color} />
    </Positioned>
  );
}
