import type { ReactElement } from 'react';
import { interpolateColor } from 'react-native-reanimated';

import { Positioned } from '../shapes/Positioned';
import { DECORATION_ART, type DecorationId } from './decorationArt';

const NIGHT_COLOR = '#232A55';

type Props = { decorations: readonly DecorationId[]; darkness: number; widthRatio: number };

export function SceneDecorations({ decorations, darkness, widthRatio }: Props): ReactElement {
  const darkenColor = (color: string): string =>
    interpolateColor(darkness, [0, 1], [color, NIGHT_COLOR]);
  const backToFrontIds = [...decorations].sort(
    (first, second) => DECORATION_ART[first].y - DECORATION_ART[second].y,
  );
  return (
    <>
      {backToFrontIds.map((id) => {
        const { Drawing, x, y } = DECORATION_ART[id];
        return (
          <Positioned key={id} x={x * widthRatio} y={y} scale={Math.min(widthRatio, 1)}>
            <Drawing shade={darkenColor} isLit={darkness > 0} />
          </Positioned>
        );
      })}
    </>
  );
}
