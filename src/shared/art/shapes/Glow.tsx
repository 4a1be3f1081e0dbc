import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

type Props = { x: number; y: number; radius: number; color: string };

/** The halo of a light source, as two translucent rings. */
export function Glow({ x, y, radius, color }: Props): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={color} opacity={0.12} />
      <Circle cx={x} cy={y} r={radius * 0.7} fill={color} opacity={0.18} />
    </>
  );
}
