import { Circle, Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Mirrored } from '../../shapes/Mirrored';
import { Nose } from '../parts/Nose';
import { Scarf } from '../parts/Scarf';
import { createCoatColors } from './createCoatColors';
import type { SpeciesArt } from './types';

const FUR = '#F2A24C';
const DARK_FUR = '#E58F3A';
const LIGHT_FUR = '#FFF6E8';

export const shiba: SpeciesArt = {
  colors: {
    ...createCoatColors(FUR, DARK_FUR, LIGHT_FUR),
    brow: LIGHT_FUR,
    avatarBackground: '#FFE9D6',
  },
  tail: (
    <>
      <Circle cx={150} cy={147} r={20} fill={DARK_FUR} />
      <Path d="M141 163a17 17 0 1 0-3-28q12-3 17 5q5 9-4 13q-6 2-8-3q-7 6-2 13z" fill="#FFF3DF" />
    </>
  ),
  neckwear: <Scarf color={artColors.brand} />,
  leftEar: (
    <>
      <Path d="M48 66q-6-28 3-45q3-5 9-3q18 8 30 26l-20 26z" fill={DARK_FUR} />
      <Path d="M56 56q-3-16 1-27q13 6 20 17l-10 12z" fill="#FFE3CC" />
    </>
  ),
  markings: (
    <Path
      d="M41 93q13-7 27 1q12 5 20-6q5-8 12-8t12 8q8 11 20 6q14-8 27-1c-1 22-25 35-59 35s-58-13-59-35z"
      fill={LIGHT_FUR}
    />
  ),
  restingBrows: (
    <Mirrored>
      <Ellipse cx={79} cy={68} rx={6.5} ry={4.4} fill={LIGHT_FUR} transform="rotate(-12 79 68)" />
    </Mirrored>
  ),
  nose: <Nose variant="dark" />,
};
