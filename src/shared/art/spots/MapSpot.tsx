import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Paw } from '../shapes/Paw';
import { Stroke } from '../shapes/Stroke';

export function MapSpot(): ReactElement {
  return (
    <>
      <Path d="M38 78l41-12l42 12l41-12v84l-41 12l-42-12l-41 12z" fill="#CFE6A8" />
      <Path d="M79 66l42 12v84l-42-12z" fill="#B1D688" />
      <Path d="M38 108q22-2 24-37l-24 7zM162 122q-26 6-28 36l28-8z" fill="#9AD3F5" />
      <Stroke d="M56 142q14-18 30-8t32-12" color={artColors.paper} width={4} dash="1 8" />
      <Circle cx={55} cy={143} r={5} fill={artColors.tealDark} />
      <Path
        d="M120 118c-16-18-28-32-28-50a28 28 0 0 1 56 0c0 18-12 32-28 50z"
        fill={artColors.brand}
      />
      <Paw x={120} y={68} scale={1.45} color={artColors.white} />
    </>
  );
}
