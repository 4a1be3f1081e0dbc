import type { ReactElement } from 'react';

import { SCENE_WIDTH } from '../../scene/SceneFrame';
import { Dots } from '../../shapes/Dots';

// Multiples of these two numbers form the R2 sequence, which covers an area evenly with no seed.
const STEP_X = 0.7548777;
const STEP_Y = 0.5698403;

type Props = {
  count: number;
  top?: number;
  bottom: number;
  radius: number;
  color: string;
  opacity?: number;
};

/** Stars, snow or sand: dots of up to `radius`, scattered across the scene's width. */
export function Specks({ count, top = 0, bottom, radius, color, opacity }: Props): ReactElement {
  const circles = Array.from({ length: count }, (_, index) => {
    // Squaring the index breaks up the sequence's visible lattice.
    const jitter = ((index * index) % 7) / 60;
    const x = ((index * STEP_X + jitter) % 1) * SCENE_WIDTH;
    const y = top + (((index + 1) * STEP_Y) % 1) * (bottom - top);
    return [x, y, radius * (1 - (index % 3) / 4)] as const;
  });
  return <Dots circles={circles} color={color} opacity={opacity} />;
}
