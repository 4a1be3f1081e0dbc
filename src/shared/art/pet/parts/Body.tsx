import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Mirrored } from '../../shapes/Mirrored';
import { Stroke } from '../../shapes/Stroke';
import type { SpeciesArt } from '../species/types';

export function Body({ art: { colors, neckwear } }: { art: SpeciesArt }): ReactElement {
  return (
    <>
      <Mirrored>
        <Circle cx={67} cy={167} r={18} fill={colors.haunch} />
        <Ellipse cx={60} cy={181} rx={13} ry={6.5} fill={colors.paw} />
      </Mirrored>
      <Path d="M70 116h60q10 24 6 52q-2 17-18 17H82q-16 0-18-17q-4-28 6-52z" fill={colors.body} />
      <Ellipse cx={100} cy={153} rx={22} ry={29} fill={colors.belly} />
      <Mirrored>
        <Path d="M70 146q10-2 17 10q5 9 7 22q0 9-10 9t-11-9q-4-16-3-32z" fill={colors.body} />
        <Path d="M72.4 175q10-5 21 0l.6 3q0 9-10 9t-11-9z" fill={colors.paw} />
        <Stroke d="M80.5 182v4M86.5 182v4" color={colors.haunch} width={1.4} opacity={0.7} />
      </Mirrored>
      {neckwear}
    </>
  );
}
