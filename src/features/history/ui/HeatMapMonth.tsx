import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { formatDate } from '@/shared/time/format';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { DateOutcome } from '../api/historyApi';
import { buildMonthGrid, DAYS_PER_WEEK } from '../model/calendarDates';
import { HEAT_CELL_PITCH, HeatCells, type CellPosition } from './HeatCells';

export const SCORED_OUTCOMES = ['kept', 'partial', 'missed'] as const;
const MAX_WEEK_COUNT = 6;
const WIDTH = DAYS_PER_WEEK * HEAT_CELL_PITCH;
const HEIGHT = MAX_WEEK_COUNT * HEAT_CELL_PITCH;

type Cell = CellPosition & { outcome: DateOutcome };

/** "January: 17 days kept, 1 day missed". A count of zero is left out. */
function describeMonth(month: string, cells: readonly Cell[]): string {
  const counts = SCORED_OUTCOMES.flatMap((outcome) => {
    const count = cells.filter((cell) => cell.outcome === outcome).length;
    return count > 0 ? t(`year.outcomeCounts.${outcome}`, { count }) : [];
  });
  return t('year.monthLabel', {
    month: formatDate(month, 'MMMM'),
    outcomes: counts.length > 0 ? counts.join(', ') : t('calendar.outcome.none'),
  });
}

type Props = {
  month: string;
  outcomes: ReadonlyMap<string, DateOutcome>;
  isFuture: boolean;
  onPress: () => void;
};

export function HeatMapMonth({ month, outcomes, isFuture, onPress }: Props): ReactNode {
  const cells = buildMonthGrid(month).flatMap((week, rowIndex) =>
    week.flatMap((date, columnIndex): Cell[] =>
      date ? [{ columnIndex, rowIndex, outcome: outcomes.get(date) ?? 'none' }] : [],
    ),
  );
  const monthOutcomes = [...new Set(cells.map(({ outcome }) => outcome))];

  return (
    <Touchable
      label={describeMonth(month, cells)}
      disabled={isFuture}
      aria-hidden={isFuture}
      onPress={onPress}
      style={styles.month}
    >
      <Text
        variant="captionStrong"
        tone={isFuture ? 'neutral' : undefined}
        maxFontSizeMultiplier={1.6}
      >
        {formatDate(month, 'MMM')}
      </Text>
      <Column style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {monthOutcomes.map((outcome) => (
            <HeatCells
              key={outcome}
              outcome={outcome}
              positions={cells.filter((cell) => cell.outcome === outcome)}
            />
          ))}
        </Svg>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { width: '23%', gap: space.xs },
  grid: { aspectRatio: WIDTH / HEIGHT },
});
