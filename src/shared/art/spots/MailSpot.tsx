import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { Heart } from '../shapes/Heart';
import { Paw } from '../shapes/Paw';
import { Sheet } from '../shapes/Sheet';
import { Stroke } from '../shapes/Stroke';

export function MailSpot(): ReactElement {
  return (
    <>
      <Path d="M42 92l52-42q6-4 12 0l52 42v50H42z" fill={artColors.amber} />
      <Sheet x={58} y={48} width={84} height={84} />
      <Paw x={100} y={74} scale={1.3} color={artColors.brand} />
      <Stroke d="M78 98h44" color={artColors.sand} width={5} />
      <Path d="M42 92l58 36l58-36v56q0 12-12 12H54q-12 0-12-12z" fill={artColors.gold} />
      <Path d="M45 156l48-38q7-5 14 0l48 38q-3 4-9 4H54q-6 0-9-4z" fill="#FFD97E" />
      <Heart x={100} y={132} scale={1.1} color={artColors.brand} />
    </>
  );
}
