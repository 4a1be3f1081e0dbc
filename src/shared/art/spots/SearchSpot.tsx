import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { artColors } from '../artColors';
import { Paw } from '../shapes/Paw';
import { Stroke } from '../shapes/Stroke';

export function SearchSpot(): ReactElement {
  return (
    <>
      <Paw x={44} y={150} scale={0.9} rotate={30} color={artColors.peach} />
      <Paw x={72} y={158} scale={0.8} rotate={40} color={artColors.peach} />
      <Stroke d="M124 120l12 12" color={artColors.tealDark} width={10} />
      <Stroke d="M137 133l20 20" color={artColors.wood} width={17} />
      <Circle
        cx={94}
        cy={90}
        r={42}
        fill={artColors.paper}
        stroke={artColors.teal}
        strokeWidth={11}
      />
      <Paw x={95} y={92} scale={2.1} rotate={18} color={artColors.brand} />
      <Stroke d="M65 82q3-13 15-19" color="#CDEBE7" width={4} />
    </>
  );
}
