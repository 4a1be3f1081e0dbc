import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme/useTheme';

import type { GridOffset } from '../model/gridProjection';

export const CELL_SIZE = 40;

type Props = {
  width: number;
  height: number;
  /** Where two lines cross, so that the lines move with a drag. */
  origin: GridOffset;
  pin: GridOffset | null;
  circleRadius: number;
};

function getLinePositions(length: number, originOffset: number): number[] {
  const firstPosition = (length / 2 + originOffset) % CELL_SIZE;
  const lineCount = Math.ceil(length / CELL_SIZE) + 1;
  return Array.from({ length: lineCount }, (_, index) => firstPosition + index * CELL_SIZE);
}

export function GridDrawing({ width, height, origin, pin, circleRadius }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const lines = [
    ...getLinePositions(width, origin.x).map((x) => `M${x} 0V${height}`),
    ...getLinePositions(height, origin.y).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <Svg width={width} height={height} style={styles.drawing}>
      <Path d={lines.join('')} stroke={tones.teal.graphic} strokeOpacity={0.22} />
      {pin && (
        <G transform={`translate(${width / 2 + pin.x} ${height / 2 + pin.y})`}>
          <Circle
            r={circleRadius}
            fill={tones.teal.graphic}
            fillOpacity={0.2}
            stroke={tones.teal.graphic}
            strokeWidth={2}
          />
          <Ellipse rx={7} ry={3} fill={tones.teal.text} opacity={0.35} />
          <Path
            d="M0 0C-4-7-13-14-13-23a13 13 0 0 1 26 0C13-14 4-7 0 0z"
            fill={tones.brand.graphic}
          />
          <Circle cy={-23} r={5} fill={colors.onFill} />
        </G>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
