import type { ReactElement } from 'react';

import { ArtFrame, type ArtProps } from '../ArtFrame';
import { Canvas } from '../Canvas';
import { DECORATION_ART, type DecorationId } from './decorationArt';

const MARGIN_RATIO = 1.14;

type Props = ArtProps & {
  decoration: DecorationId;
  /** Replaces every colour of the drawing. */
  silhouetteColor?: string;
};

/** One decoration in daylight, centred as an icon. */
export function Decoration({ decoration, silhouetteColor, ...frameProps }: Props): ReactElement {
  const { Drawing, width, height } = DECORATION_ART[decoration];
  const side = Math.max(width, height) * MARGIN_RATIO;
  return (
    <ArtFrame {...frameProps}>
      <Canvas viewBox={`${-side / 2} ${-(side + height) / 2} ${side} ${side}`}>
        <Drawing shade={(color) => silhouetteColor ?? color} isLit={false} />
      </Canvas>
    </ArtFrame>
  );
}
