import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Dots } from '../shapes/Dots';
import { Positioned } from '../shapes/Positioned';
import { SmallFace } from '../shapes/SmallFace';
import { Stroke } from '../shapes/Stroke';

export function BellSpot(): ReactElement {
  return (
    <>
      <Positioned x={100} y={100} rotate={8}>
        <Dots
          circles={[
            [0, 48, 14],
            [0, -54, 9],
          ]}
          color={artColors.amber}
        />
        <Path
          d="M0-52c28 0 40 22 40 46q0 22 10 36H-50q10-14 10-36c0-24 12-46 40-46z"
          fill={artColors.gold}
        />
        <Stroke d="M-48 36h96" color={artColors.amber} width={14} />
        <Stroke d="M-28-16q2-16 13-23" color={artColors.cream} width={5} />
        <SmallFace x={0} y={2} scale={1.15} />
      </Positioned>
      <Stroke d="M44 72q-8 14-6 28M158 82q6 14 4 28" color={artColors.coral} width={4} />
    </>
  );
}
