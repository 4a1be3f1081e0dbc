import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Positioned, type ShapeProps } from '../../shapes/Positioned';

/** 36 units high, positioned by the middle of its waterline. */
export function Sailboat({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M1-36q13 12 15 28H1z" fill={artColors.paper} />
      <Path d="M-1-30v22h-13q4-13 13-22z" fill={artColors.gold} />
      <Path d="M-17-6h35l-6 7h-23z" fill={color} />
    </Positioned>
  );
}
