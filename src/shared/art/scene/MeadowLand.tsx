import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { artColors } from '../artColors';
import { Dots } from '../shapes/Dots';
import { Positioned } from '../shapes/Positioned';
import { Stroke } from '../shapes/Stroke';
import type { ScenePalette } from './scenePalettes';

type Props = { palette: ScenePalette; widthRatio: number };

export function MeadowLand({ palette, widthRatio }: Props): ReactElement {
  return (
    <>
      <G transform={`scale(${widthRatio} 1)`}>
        <Path d="M0 142q60-44 132-12t126-6q56-26 100 6v90H0z" fill={palette.farHill} />
        <Path d="M0 160q84-30 176-4t182-10v74H0z" fill={palette.nearHill} />
        <Path d="M0 180q110-22 220-6t138 0v46H0z" fill={palette.ground} />
        <Stroke
          d="M72 200l-2-6M77 200l1-8M82 200l3-5M258 206l-2-6M263 206l1-8"
          color={palette.foliage}
          width={2}
        />
        <Dots
          circles={[
            [28, 200, 3],
            [104, 210, 2.5],
            [244, 188, 2.5],
          ]}
          color={artColors.white}
          opacity={0.9}
        />
      </G>
      <Positioned x={39 * widthRatio} y={170}>
        <Rect x={-4} y={-42} width={8} height={42} rx={4} fill={palette.trunk} />
        <Dots
          circles={[
            [0, -58, 24],
            [-17, -44, 14],
            [17, -45, 15],
          ]}
          color={palette.foliage}
        />
        <Dots circles={[[-7, -64, 11]]} color={palette.foliageHighlight} />
        <Dots
          circles={[
            [11, -54, 3],
            [-13, -44, 3],
          ]}
          color={artColors.coral}
        />
      </Positioned>
    </>
  );
}
