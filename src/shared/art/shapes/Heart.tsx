import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Positioned, type ShapeProps } from './Positioned';

/** 20 units wide, centred on its position. */
export function Heart({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path
        d="M0 9C-5 5.5-10 1.5-10-3.5a5.4 5.4 0 0 1 10-2.8a5.4 5.4 0 0 1 10 2.8C10 1.5 5 5.5 0 9z"
        fill={color}
      />
    </Positioned>
  );
}
