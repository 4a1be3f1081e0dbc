import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

/** The point where a figure meets the ground, in canvas units. */
export const GROUND_ORIGIN = [100, 186] as const;

/** The shadow under a figure that stands at the bottom of the square canvas. */
export function GroundShadow(): ReactElement {
  return <Ellipse cx={100} cy={187} rx={52} ry={6.5} fill="#000000" opacity={0.08} />;
}
