import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { artColors } from '../artColors';
import { Dots } from '../shapes/Dots';
import { Paw } from '../shapes/Paw';
import { Stroke } from '../shapes/Stroke';

export function MealSpot(): ReactElement {
  return (
    <>
      <Stroke d="M72 66q-7-8 0-15t0-15M94 60q-7-8 0-15t0-15" color={artColors.peach} width={4} />
      <Stroke d="M112 98l40-52M120 100l44-44" color={artColors.wood} width={5} />
      <Path d="M50 104q4-28 38-28q30 0 38 28z" fill={artColors.gold} />
      <Stroke
        d="M62 102q6-17 26-17t26 17M76 102q4-8 12-8t12 8"
        color={artColors.amber}
        width={2.5}
      />
      <Circle cx={128} cy={100} r={16} fill={artColors.paper} />
      <Circle cx={128} cy={99} r={7.5} fill={artColors.amber} />
      <Dots
        circles={[
          [54, 99, 8],
          [64, 101, 6],
        ]}
        color={artColors.leaf}
      />
      <Rect x={78} y={152} width={44} height={13} rx={5} fill={artColors.brandDark} />
      <Path d="M40 104h120c0 34-26 54-60 54s-60-20-60-54z" fill={artColors.brand} />
      <Stroke d="M41 105h118" color={artColors.brandDark} width={7} />
      <Paw x={100} y={132} scale={1.4} color={artColors.white} />
    </>
  );
}
