import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '../artColors';
import { SmallFace } from '../shapes/SmallFace';
import { Stroke } from '../shapes/Stroke';

export function ErrorSpot(): ReactElement {
  return (
    <>
      <Stroke d="M96 152q30 14 48 6c18-8 6-26-4-18s10 30 32 14" color={artColors.coral} width={4} />
      <Circle cx={90} cy={106} r={48} fill={artColors.coral} />
      <Stroke
        d="M56 74q30-2 62-6M46 90q44 0 82-11M52 134q40 8 80-6M68 147q26 4 50-3"
        color={artColors.brand}
        width={3}
      />
      <Stroke d="M72 63q-20 22-26 58M112 65q18 22 22 54" color={artColors.peach} width={3} />
      <SmallFace x={90} y={106} scale={1.25} mouth="frown" />
      <Path d="M146 62q9 12 9 17a9 9 0 0 1-18 0q0-5 9-17z" fill={artColors.sky} />
    </>
  );
}
