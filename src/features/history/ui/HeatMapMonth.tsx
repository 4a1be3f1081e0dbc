import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import type { Theme } from '@/shared/theme/themes';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { DateOutcome } from '../api/historyApi';
import { buildMonthGrid, DAYS_PER_WEEK } from '../model/calendarDates';

export const HEAT_CELL_PITCH = 12;
const CELL_INSET = 1.5;
const MAX_WEEK_COUNT = 6;
const WIDTH = DAYS_PER_WEEK * HEAT_CELL_PITCH;
const HEIGHT = MAX_WEEK_COUNT * HEAT_CELL_PITCH;

/** The outcomes differ in shape too: a filled square, an outlined square and a circle. */
function getCellProps({ colors, tones }: Theme, outcome: DateOutcome): RectProps {
  if (outcome === 'kept') return { fill: tones.brand.graphic, stroke: tones.brand.graphic };
  if (outcome === 'partial') return { fill: tones.brand.fill, stroke: tones.brand.graphic };
  if (outcome === 'missed') return { fill: tones.neutral.graphic, rx: HEAT_CELL_PITCH / 2 };
  return { fill: colors.mutedFill, stroke: colors.mutedFill };
}

type CellProps = { outcome: DateOutcome; columnIndex?: number; rowIndex?: number };

export function HeatCell({ outcome, columnIndex = 0, rowIndex = 0 }: CellProps): ReactNode {
  return (
    <Rect
      x={columnIndex * HEAT_CELL_PITCH + CELL_INSET}
      y={rowIndex * HEAT_CELL_PITCH + CELL_INSET}
      width={HEAT_CELL_PITCH - 2 * CELL_INSET}
      height={HEAT_CELL_PITCH - 2 * CELL_INSET}
      rx={2.5}
      strokeWidth={1}
      {...getCellProps(useTheme(), outcome)}
    />
  );
}

type Props = {
  month: string;
  outcomes: ReadonlyMap<string, DateOutcome>;
  isFuture: boolean;
  onPress: () => void;
};

export function HeatMapMonth({ month, outcomes, isFuture, onPress }: Props): ReactNode {
  const weeks = buildMonthGrid(month);
  const countDays = (outcome: DateOutcome): number =>
    weeks.flat().filter((date) => date && outcomes.get(date) === outcome).length;
  const label = t('year.monthLabel', {
    month: formatDate(month, 'MMMM'),
    keptCount: countDays('kept'),
    partialCount: countDays('partial'),
    missedCount: countDays('missed'),
  });

  return (
    <Touchable label={label} disabled={isFuture} onPress={onPress} style={styles.month}>
      <Text variant="captionStrong" tone={isFuture ? 'neutral' : undefined}>
        {formatDate(month, 'MMM')}
      </Text>
      <Column style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {weeks.flatMap((week, rowIndex) =>
            week.map(
              (date, columnIndex) =>
                date && (
                  <HeatCell
                    key={date}
                    outcome={outcomes.get(date) ?? 'none'}
                    columnIndex={columnIndex}
                    rowIndex={rowIndex}
                  />
                ),
            ),
          )}
        </Svg>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { width: '23%', gap: space.xs },
  grid: { aspectRatio: WIDTH / HEIGHT },
});
