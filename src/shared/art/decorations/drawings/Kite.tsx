import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Positioned } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';
import type { DecorationDrawingProps } from '../types';

export function Kite({ shade }: DecorationDrawingProps): ReactElement {
  return (
    <>
      <Stroke d="M0-20q-2 9-10 9T-20 0" color={shade(artColors.wood)} width={1.2} />
      <Path
        d="M-4-13l-5-3l6-3zM-4-13l5 2l-5 3zM-15-9l-6-1l4-5zM-15-9l6 1l-4 5z"
        fill={shade(artColors.rose)}
      />
      <Positioned x={7} y={-40} rotate={20}>
        <Path d="M0-14l13 14L0 22L-13 0z" fill={shade(artColors.gold)} />
        <Path d="M0-14V0h-13z" fill={shade(artColors.brand)} />
        <Path d="M0 0h13L0 22z" fill={shade(artColors.teal)} />
        <Stroke d="M0-13v34M-12 0h24" color={shade(artColors.paper)} width={1} />
      </Positioned>
    </>
  );
}
