import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Paw } from '../shapes/Paw';

export function ShieldSpot(): ReactElement {
  return (
    <>
      <Path
        d="M100 38q22 16 50 17q4 0 4 5c2 52-14 86-54 106c-40-20-56-54-54-106q0-5 4-5q28-1 50-17z"
        fill={artColors.teal}
      />
      <Path d="M100 38q22 16 50 17q4 0 4 5c2 52-14 86-54 106z" fill={artColors.tealDark} />
      <Circle cx={100} cy={98} r={32} fill={artColors.paper} />
      <Paw x={100} y={98} scale={2} color={artColors.brand} />
    </>
  );
}
