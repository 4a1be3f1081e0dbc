import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Paw } from '../../shapes/Paw';
import { Positioned } from '../../shapes/Positioned';
import type { DecorationDrawingProps } from '../types';

export function Ball({ shade }: DecorationDrawingProps): ReactElement {
  return (
    <Positioned x={0} y={-11} rotate={20}>
      <Circle r={11} fill={shade(artColors.cream)} />
      <Path d="M0-11a11 11 0 0 0 0 22q-10-11 0-22z" fill={shade(artColors.brand)} />
      <Path d="M0-11a11 11 0 0 1 0 22q10-11 0-22z" fill={shade(artColors.sky)} />
      <Paw x={0} y={0} scale={0.38} color={shade(artColors.amber)} />
    </Positioned>
  );
}
