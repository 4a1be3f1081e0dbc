import type { ReactElement } from 'react';

import { artColors } from '../../artColors';
import { Dots } from '../../shapes/Dots';
import { Pennants } from '../../shapes/Pennants';
import { Stroke } from '../../shapes/Stroke';
import type { DecorationDrawingProps } from '../types';

const FLAG_COLORS = [artColors.brand, artColors.gold, artColors.teal, '#F78FB8', artColors.sky];

export function Bunting({ shade }: DecorationDrawingProps): ReactElement {
  return (
    <>
      <Pennants
        from={[-44, -62]}
        to={[44, -62]}
        sag={8}
        count={6}
        colors={FLAG_COLORS.map(shade)}
        stringColor={shade(artColors.wood)}
      />
      <Stroke d="M-44 0v-64M44 0v-64" color={shade(artColors.wood)} width={2.6} />
      <Dots
        circles={[
          [-44, -66, 3],
          [44, -66, 3],
        ]}
        color={shade(artColors.gold)}
      />
    </>
  );
}
