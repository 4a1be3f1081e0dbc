import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** Side of the square coordinate system that figures are drawn and animated in. */
export const CANVAS_SIZE = 200;

type Props = { viewBox?: string; children: ReactNode };

/** An SVG layer that covers its parent. It crops the sides or the top when the ratios differ. */
export function Canvas({
  viewBox = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`,
  children,
}: Props): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
