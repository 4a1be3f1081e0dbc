import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Dots } from '../shapes/Dots';
import { Paw } from '../shapes/Paw';
import { Sheet } from '../shapes/Sheet';
import { Stroke } from '../shapes/Stroke';

export function CalendarSpot(): ReactElement {
  return (
    <>
      <Sheet x={44} y={52} width={112} height={106} />
      <Path d="M43 82V64q0-13 13-13h88q13 0 13 13v18z" fill={artColors.brand} />
      <Stroke d="M72 42v18M128 42v18" color={artColors.gold} width={8} />
      <Dots
        circles={[
          [66, 104, 8],
          [112, 104, 8],
          [66, 134, 8],
        ]}
        color={artColors.gold}
      />
      <Dots
        circles={[
          [89, 104, 8],
          [135, 104, 8],
          [89, 134, 8],
        ]}
        color={artColors.peach}
      />
      <Circle cx={132} cy={142} r={22} fill={artColors.teal} />
      <Paw x={132} y={142} scale={1.2} rotate={10} color={artColors.white} />
    </>
  );
}
