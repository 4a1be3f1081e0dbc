import { Circle, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Mirrored } from '../../shapes/Mirrored';
import { Stroke } from '../../shapes/Stroke';
import { Nose } from '../parts/Nose';
import { createCoatColors } from './createCoatColors';
import type { SpeciesArt } from './types';

const FUR = '#A5AEBC';
const DARK_FUR = '#8F99A8';
const LIGHT_FUR = '#FFFDF9';

export const cat: SpeciesArt = {
  colors: {
    ...createCoatColors(FUR, DARK_FUR, LIGHT_FUR),
    brow: '#6B7483',
    avatarBackground: '#E2E9F7',
  },
  tail: (
    <>
      <Stroke d="M134 174q32 2 30-24q-1-12 6-20" color={DARK_FUR} width={14} />
      <Stroke d="M166.5 135.5q1.4-3 3.5-5.5" color={LIGHT_FUR} width={12} />
    </>
  ),
  neckwear: (
    <>
      <Path d="M68 118q32 13 64 0l2 8q-34 16-68 0z" fill={artColors.brand} />
      <Circle cx={100} cy={138} r={6.5} fill={artColors.gold} />
      <Stroke d="M100 139v5" color="#C98A14" width={1.6} />
      <Circle cx={100} cy={138.5} r={1.5} fill="#C98A14" />
    </>
  ),
  leftEar: (
    <>
      <Path d="M45 72q-6-28-1-47q2-5 7-3q22 6 37 22l-20 30z" fill={DARK_FUR} />
      <Path d="M52 60q-3-15-1-28q14 4 24 14l-10 14z" fill="#FFC9C2" />
    </>
  ),
  markings: (
    <>
      <Path
        d="M43 104q22 0 37-6q12-6 17-22q3-6 6 0q5 16 17 22q15 6 37 6c-7 15-28 24-57 24s-50-9-57-24z"
        fill={LIGHT_FUR}
      />
      <Stroke d="M43 104c7 15 28 24 57 24s50-9 57-24" color="#E3E6EB" width={1} />
      <Stroke d="M100 42v15M88 44l2 10M112 44l-2 10" color="#7C8696" width={4.5} />
      <Mirrored>
        <Stroke d="M50 95l-18-3M50 102l-17 4" color="#6B7483" width={1.8} />
      </Mirrored>
    </>
  ),
  nose: <Nose variant="pink" />,
};
