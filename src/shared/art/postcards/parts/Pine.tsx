import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Positioned, type ShapeProps } from '../../shapes/Positioned';

type Props = ShapeProps & { snowColor?: string };

/** 60 units high, positioned by the base of its trunk. */
export function Pine({ color, snowColor, ...position }: Props): ReactElement {
  return (
    <Positioned {...position}>
      <Path d="M0-60l12 19h-5l11 17h-6l11 17H3v7h-6v-7h-20l11-17h-6l11-17h-5z" fill={color} />
      {snowColor && (
        <Path
          d="M0-61l9 15q-4 3-9-1q-5 4-9 1zM-9-38q9 4 18 0l6 9q-8 3-15-1q-7 4-15 1zM-14-21q14 5 28 0l5 8q-10 4-19-1q-9 5-19 1z"
          fill={snowColor}
        />
      )}
    </Positioned>
  );
}
