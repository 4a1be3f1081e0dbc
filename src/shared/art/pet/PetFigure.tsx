import type { ReactElement } from 'react';

import { ArtFrame, type ArtProps } from '../ArtFrame';
import { Canvas } from '../Canvas';
import { PetDrawing } from './PetDrawing';
import type { Expression, Species } from './types';

type Props = ArtProps & { species: Species; expression?: Expression };

export function PetFigure({ species, expression = 'idle', ...frameProps }: Props): ReactElement {
  return (
    <ArtFrame {...frameProps}>
      <Canvas>
        <PetDrawing species={species} expression={expression} />
      </Canvas>
    </ArtFrame>
  );
}
