import type { ReactElement } from 'react';

import { GroundShadow } from '../shapes/GroundShadow';
import { Body } from './parts/Body';
import { Head } from './parts/Head';
import { SPECIES_ART } from './species/speciesArt';
import type { Expression, Species } from './types';

type Props = { species: Species; expression: Expression };

/** The whole pet as SVG elements in canvas units, for use inside a `Canvas`. */
export function PetDrawing({ species, expression }: Props): ReactElement {
  const art = SPECIES_ART[species];
  return (
    <>
      <GroundShadow />
      {art.tail}
      <Body art={art} />
      <Head art={art} expression={expression} />
    </>
  );
}
