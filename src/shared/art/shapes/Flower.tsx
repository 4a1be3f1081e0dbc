import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { artColors } from '../artColors';
import { Dots } from './Dots';
import { Positioned, type ShapeProps } from './Positioned';

type Props = ShapeProps & { centerColor?: string };

/** Five petals, 12 units wide, centred on its position. */
export function Flower({ color, centerColor = artColors.gold, ...position }: Props): ReactElement {
  return (
    <Positioned {...position}>
      <Dots
        circles={[
          [0, -3.6, 2.7],
          [3.4, -1.1, 2.7],
          [2.1, 2.9, 2.7],
          [-2.1, 2.9, 2.7],
          [-3.4, -1.1, 2.7],
        ]}
        color={color}
      />
      <Circle r={2} fill={centerColor} />
    </Positioned>
  );
}
