import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { artColors } from '../artColors';
import { Paw } from '../shapes/Paw';
import { Positioned } from '../shapes/Positioned';
import { Sheet } from '../shapes/Sheet';
import { Stroke } from '../shapes/Stroke';

export function BallotSpot(): ReactElement {
  return (
    <>
      <Positioned x={102} y={72} rotate={10}>
        <Sheet x={-27} y={-36} width={54} height={72} />
        <Stroke d="M-12-6l9 9l16-18" color={artColors.brand} width={6} />
      </Positioned>
      <Rect x={50} y={104} width={100} height={60} rx={12} fill={artColors.teal} />
      <Rect x={42} y={96} width={116} height={20} rx={8} fill={artColors.tealDark} />
      <Paw x={100} y={139} scale={1.5} color={artColors.white} />
    </>
  );
}
