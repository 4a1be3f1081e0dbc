import { Circle, Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Nose } from '../parts/Nose';
import { Scarf } from '../parts/Scarf';
import { createCoatColors } from './createCoatColors';
import type { SpeciesArt } from './types';

const FUR = '#DEC2A5';
const DARK_FUR = '#CBAB8A';
const LIGHT_FUR = '#FFFDF9';
const INNER_EAR = '#FFC9C2';

export const rabbit: SpeciesArt = {
  colors: {
    ...createCoatColors(FUR, DARK_FUR, LIGHT_FUR),
    brow: '#A07E5D',
    avatarBackground: '#D9F0EC',
  },
  tail: <Circle cx={150} cy={168} r={12} fill={LIGHT_FUR} stroke={FUR} />,
  neckwear: <Scarf color={artColors.teal} />,
  leftEar: (
    <>
      <Path d="M68 52q-14-26-8-43q4-9 13-6q16 8 19 42l-8 10z" fill={DARK_FUR} />
      <Path d="M75 44q-9-18-7-30q2-4 5-1q9 9 11 29z" fill={INNER_EAR} />
    </>
  ),
  rightEar: (
    <>
      <Path d="M110 45q6-28 22-33q14-3 26 14q5 10-4 12q-10 1-17-6q0 10-5 21z" fill={DARK_FUR} />
      <Path d="M118 43q4-15 11-21q2 10-3 23z" fill={INNER_EAR} />
    </>
  ),
  markings: <Ellipse cx={100} cy={106} rx={26} ry={19} fill={LIGHT_FUR} />,
  nose: <Nose variant="pink" />,
};
