import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { artColors } from '../../artColors';
import { Glow } from '../../shapes/Glow';
import { Positioned, type ShapeProps } from '../../shapes/Positioned';

/** 46 units high, positioned by the middle of its base. */
export function StoneLantern({ color, ...position }: ShapeProps): ReactElement {
  return (
    <Positioned {...position}>
      <Glow x={0} y={-26} radius={22} color={artColors.gold} />
      <Path
        d="M-10 0v-4h6v-12h-7v-4h3v-12h-8q10-4 13-10a3.5 3.5 0 1 1 6 0q3 6 13 10h-8v12h3v4h-7v12h6v4z"
        fill={color}
      />
      <Rect x={-4.5} y={-30} width={9} height={8} rx={1.5} fill="#FFE9A8" />
    </Positioned>
  );
}
