import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Paw } from '../shapes/Paw';
import { Positioned } from '../shapes/Positioned';
import { Sheet } from '../shapes/Sheet';
import { Stroke } from '../shapes/Stroke';

export function PactSpot(): ReactElement {
  return (
    <>
      <Positioned x={96} y={100} rotate={-6}>
        <Sheet x={-46} y={-60} width={92} height={120} />
        <Stroke d="M-28-38h36" color={artColors.brand} width={7} />
        <Stroke d="M-12-16h40M-12 2h32" color={artColors.sand} width={5} />
        <Stroke d="M-31-16l4 4l7-8M-31 2l4 4l7-8" color={artColors.teal} width={3.5} />
        <Stroke
          d="M-30 40q8-20 11-10t-2 10q8-12 11-5t12-1"
          color={artColors.slateDark}
          width={2.5}
        />
      </Positioned>
      <Path
        d="M122 148l-8 30l12-5l7 10l7-30zM150 148l10 28l-13-3l-6 10l-7-30z"
        fill={artColors.brandDark}
      />
      <Circle cx={136} cy={136} r={25} fill={artColors.brand} />
      <Circle cx={136} cy={136} r={19.5} fill="none" stroke={artColors.peach} strokeWidth={1.5} />
      <Paw x={136} y={136} scale={1.25} rotate={10} color={artColors.white} />
    </>
  );
}
