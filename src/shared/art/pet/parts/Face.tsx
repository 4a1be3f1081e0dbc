import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Mirrored } from '../../shapes/Mirrored';
import { Stroke } from '../../shapes/Stroke';
import type { SpeciesArt } from '../species/types';
import type { Expression } from '../types';

type Props = { art: SpeciesArt; expression: Expression };

/** The head without its ears and eyes, which move on layers of their own. */
export function Face({ art, expression }: Props): ReactElement {
  return (
    <>
      <Path
        d="M100 38c31 0 52 17 58 43c7 29-19 47-58 47s-65-18-58-47c6-26 27-43 58-43z"
        fill={art.colors.head}
        stroke={art.colors.headOutline}
      />
      {art.markings}
      {expression === 'caring' ? (
        <Mirrored>
          <Stroke d="M71 67q5-4.5 12-4.5" color={art.colors.brow} width={4} />
        </Mirrored>
      ) : (
        art.restingBrows
      )}
      <Mirrored>
        <Ellipse cx={61} cy={100} rx={8} ry={5} fill={artColors.blush} opacity={0.6} />
      </Mirrored>
      {expression === 'happy' && (
        <Path
          d="M92.5 104q4 .6 7.5-3.5q3.5 4.1 7.5 3.5q0 11-7.5 11t-7.5-11z"
          fill={artColors.rose}
        />
      )}
      <Stroke d="M89 101.5q5.5 6 11-1.5q5.5 7.5 11 1.5" color={artColors.ink} width={2.4} />
      {art.nose}
    </>
  );
}
