import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { YearSummary } from '../api/historyApi';
import { HEAT_CELL_PITCH, HeatCells } from './HeatCells';
import { HeatMapMonth, SCORED_OUTCOMES } from './HeatMapMonth';

type Props = { summary: YearSummary; currentMonth: string; onPressMonth: (month: string) => void };

export function YearHeatMap({ summary, currentMonth, onPressMonth }: Props): ReactNode {
  const outcomes = new Map(summary.days.map(({ date, outcome }) => [date, outcome]));
  return (
    <Card>
      <View style={styles.months}>
        {summary.months.map(({ month }) => (
          <HeatMapMonth
            key={month}
            month={month}
            outcomes={outcomes}
            isFuture={month > currentMonth}
            onPress={() => onPressMonth(month)}
          />
        ))}
      </View>
      <Row wrap gap="md" aria-hidden>
        {SCORED_OUTCOMES.map((outcome) => (
          <Row key={outcome} gap="xs">
            <Svg width={HEAT_CELL_PITCH} height={HEAT_CELL_PITCH}>
              <HeatCells outcome={outcome} positions={[{ columnIndex: 0, rowIndex: 0 }]} />
            </Svg>
            <Text variant="caption" tone="neutral">
              {t(`year.legend.${outcome}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
});
