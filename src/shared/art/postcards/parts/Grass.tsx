import type { ReactElement } from 'react';

import { Stroke } from '../../shapes/Stroke';

type Props = { color: string; positions: readonly (readonly [x: number, y: number])[] };

/** A tuft of three blades at each position. */
export function Grass({ color, positions }: Props): ReactElement {
  const tufts = positions.map(([x, y]) => `M${x} ${y}v-8M${x - 4} ${y}l-2-5M${x + 4} ${y}l2-5`);
  return <Stroke d={tufts.join('')} color={color} width={1.8} />;
}
