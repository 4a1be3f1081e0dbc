import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

type Props = { d: string; color: string; width: number; opacity?: number; dash?: string };

/** An unfilled path with round caps and joins, the only line style of the artwork. */
export function Stroke({ d, color, width, opacity, dash }: Props): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={dash}
      opacity={opacity}
    />
  );
}
