import type { ReactElement } from 'react';
import { Ellipse, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Glow } from '../../shapes/Glow';
import { Positioned, type ShapeProps } from '../../shapes/Positioned';
import { Stroke } from '../../shapes/Stroke';

/** A lit lantern, 16 units wide, positioned by the point that it hangs from. */
export function PaperLantern({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Glow x={0} y={11} radius={17} color={artColors.gold} />
      <Stroke d="M0 0v25" color={artColors.amber} width={1.2} />
      <Rect x={-3.5} y={2} width={7} height={18} rx={1} fill={artColors.amber} />
      <Ellipse cy={11} rx={8.5} ry={7.5} fill={color} />
      <Ellipse cy={11} rx={3.8} ry={7.2} fill={artColors.cream} opacity={0.45} />
    </Positioned>
  );
}
