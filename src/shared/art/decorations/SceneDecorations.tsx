import type { ReactElement } from 'react';
import { interpolateColor } from 'react-native-reanimated';

import { Positioned } from '../shapes/Positioned';
import { DECORATION_ART } from './decorationArt';
import { DECORATION_IDS, type DecorationId } from './decorationIds';

const NIGHT_COLOR = '#232A55';

const BACK_TO_FRONT_IDS = [...DECORATION_IDS].sort(
  (first, second) => DECORATION_ART[first].y - DECORATION_ART[second].y,
);

type Props = { decorations: readonly DecorationId[]; darkness: number; widthRatio: number };

export function SceneDecorations({ decorations, darkness, widthRatio }: Props): ReactElement {
  const shade = (color: string): string => interpolateColor(darkness, [0, 1], [color, NIGHT_COLOR]);
  return (
    <>
      {BACK_TO_FRONT_IDS.filter((id) => decorations.includes(id)).map((id) => {
        const { Drawing, x, y } = DECORATION_ART[id];
        return (
          <Positioned key={id} x={x * widthRatio} y={y} scale={Math.min(widthRatio, 1)}>
            <Drawing shade={shade} isLit={darkness > 0} />
          </Positioned>
        );
      })}
    </>
  );
}
