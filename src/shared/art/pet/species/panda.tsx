import { Circle, Ellipse } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Mirrored } from '../../shapes/Mirrored';
import { Nose } from '../parts/Nose';
import { Scarf } from '../parts/Scarf';
import type { SpeciesArt } from './types';

const FUR = '#4A4550';
const LIGHT_FUR = '#FBF7F0';
const EYE_PATCH = '#6A6371';

export const panda: SpeciesArt = {
  colors: {
    body: FUR,
    haunch: '#3A3640',
    belly: LIGHT_FUR,
    paw: '#5B5562',
    head: LIGHT_FUR,
    headOutline: '#EDE4D6',
    eyelid: artColors.white,
    brow: EYE_PATCH,
    avatarBackground: '#E1F0CF',
  },
  tail: <Circle cx={149} cy={170} r={9} fill={FUR} />,
  neckwear: <Scarf color="#7CB342" />,
  leftEar: (
    <>
      <Circle cx={56} cy={46} r={18} fill={FUR} />
      <Circle cx={57} cy={47} r={9} fill="#5F5966" />
    </>
  ),
  markings: (
    <Mirrored>
      <Ellipse cx={74} cy={85} rx={12.5} ry={15.5} fill={EYE_PATCH} transform="rotate(28 74 85)" />
    </Mirrored>
  ),
  nose: <Nose variant="dark" />,
};
