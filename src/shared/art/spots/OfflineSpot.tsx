import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Cloud } from '../shapes/Cloud';
import { Dots } from '../shapes/Dots';
import { Stroke } from '../shapes/Stroke';

export function OfflineSpot(): ReactElement {
  return (
    <>
      <Stroke d="M100 118v20q0 18-20 18h-8" color={artColors.slateDark} width={5} />
      <Stroke d="M44 150h10M44 162h10" color={artColors.slate} width={4} />
      <Path d="M53 142h10a14 14 0 0 1 0 28H53z" fill={artColors.brand} />
      <Cloud x={100} y={124} scale={2.3} color="#C5D0E0" />
      <Stroke d="M78 94q6 6 12 0M110 94q6 6 12 0M97 106h6" color={artColors.ink} width={2.8} />
      <Dots
        circles={[
          [73, 105, 5],
          [127, 105, 5],
        ]}
        color={artColors.blush}
        opacity={0.7}
      />
      <Stroke d="M140 52h11l-11 11h11" color={artColors.slateDark} width={3} />
    </>
  );
}
