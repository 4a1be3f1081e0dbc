import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Flipped } from '../../shapes/Mirrored';
import type { SpeciesArt } from '../species/types';
import type { Expression } from '../types';
import { Eyes } from './Eyes';
import { Face } from './Face';

export const NECK_ORIGIN = [100, 112] as const;
export const CARING_TILT_DEGREES = -9;

export function RightEar({ art }: { art: SpeciesArt }): ReactElement {
  return art.rightEar ?? <Flipped>{art.leftEar}</Flipped>;
}

type Props = { art: SpeciesArt; expression: Expression };

export function Head({ art, expression }: Props): ReactElement {
  const tiltDegrees = expression === 'caring' ? CARING_TILT_DEGREES : 0;
  return (
    <G transform={`rotate(${tiltDegrees} ${NECK_ORIGIN.join(' ')})`}>
      {art.leftEar}
      <RightEar art={art} />
      <Face art={art} expression={expression} />
      <Eyes art={art} expression={expression} />
    </G>
  );
}
