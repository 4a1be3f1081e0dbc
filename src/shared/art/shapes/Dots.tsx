import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

type Circle = readonly [x: number, y: number, radius: number];
type Props = { circles: readonly Circle[]; color: string; opacity?: number };

/** Circles of one colour, merged into one path so that they cost one native view. */
export function Dots({ circles, color, opacity }: Props): ReactElement {
  const outlines = circles.map(([x, y, radius]) => {
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0z`;
  });
  return <Path d={outlines.join('')} fill={color} opacity={opacity} />;
}
