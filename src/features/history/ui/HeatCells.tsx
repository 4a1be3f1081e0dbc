import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { Theme } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';

import type { DateOutcome } from '../api/historyApi';

export const HEAT_CELL_PITCH = 12;
const CELL_SIZE = 9;
const CORNER_RADIUS = 2.5;

export type CellPosition = { columnIndex: number; rowIndex: number };

function getCellColors({ colors, tones }: Theme, outcome: DateOutcome): PathProps {
  if (outcome === 'kept') return { fill: tones.brand.graphic, stroke: tones.brand.graphic };
  if (outcome === 'partial') return { fill: tones.brand.fill, stroke: tones.brand.graphic };
  if (outcome === 'missed') return { fill: tones.neutral.graphic };
  return { fill: colors.mutedFill, stroke: colors.mutedFill };
}

/** A rounded square, drawn clockwise from its top edge. */
function createCellPath({ columnIndex, rowIndex }: CellPosition, radius: number): string {
  const inset = (HEAT_CELL_PITCH - CELL_SIZE) / 2;
  const edge = CELL_SIZE - 2 * radius;
  const createCorner = (directionX: number, directionY: number): string =>
    `a${radius} ${radius} 0 0 1 ${directionX * radius} ${directionY * radius}`;
  return [
    `M${columnIndex * HEAT_CELL_PITCH + inset + radius} ${rowIndex * HEAT_CELL_PITCH + inset}`,
    `h${edge}${createCorner(1, 1)}v${edge}${createCorner(-1, 1)}`,
    `h${-edge}${createCorner(-1, -1)}v${-edge}${createCorner(1, -1)}z`,
  ].join('');
}

type Props = { outcome: DateOutcome; positions: readonly CellPosition[] };

/**
 * The cells of one outcome, merged into one path so that they cost one native view. The outcomes
 * differ in shape too: a filled square, an outlined square and a circle.
 */
export function HeatCells({ outcome, positions }: Props): ReactNode {
  const radius = outcome === 'missed' ? CELL_SIZE / 2 : CORNER_RADIUS;
  const path = positions.map((position) => createCellPath(position, radius)).join('');
  return <Path d={path} strokeWidth={1} {...getCellColors(useTheme(), outcome)} />;
}
