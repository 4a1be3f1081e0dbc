import { memo, type ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { artColors } from '../artColors';
import { ArtFrame, type ArtProps } from '../ArtFrame';
import { Canvas } from '../Canvas';
import { Paw } from '../shapes/Paw';
import { Head } from './parts/Head';
import { SPECIES_ART } from './species/speciesArt';
import type { Species } from './types';

const HEAD_VIEW_BOX = '24 2 152 152';
const NEUTRAL_BACKGROUND = '#DDE0E5';
const MUTED_OPACITY = 0.4;

type Props = ArtProps & {
  /** `null` draws a neutral paw, for a former member. */
  species: Species | null;
  isMuted?: boolean;
};

export const PetAvatar = memo(function PetAvatar({
  species,
  isMuted = false,
  ...frameProps
}: Props): ReactElement {
  const art = species && SPECIES_ART[species];
  return (
    <ArtFrame
      {...frameProps}
      style={{
        overflow: 'hidden',
        borderRadius: frameProps.size / 2,
        backgroundColor: art && !isMuted ? art.colors.avatarBackground : NEUTRAL_BACKGROUND,
        opacity: isMuted ? MUTED_OPACITY : 1,
      }}
    >
      {art ? (
        <Canvas viewBox={HEAD_VIEW_BOX}>
          <Ellipse cx={100} cy={148} rx={38} ry={40} fill={art.colors.body} />
          {art.neckwear}
          <Head art={art} expression="idle" />
        </Canvas>
      ) : (
        <Canvas>
          <Paw x={100} y={100} scale={5.5} color={artColors.slateDark} />
        </Canvas>
      )}
    </ArtFrame>
  );
});
