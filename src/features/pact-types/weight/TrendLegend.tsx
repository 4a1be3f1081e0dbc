import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPercentChange } from '@/features/weight/model/percentChange';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Text } from '@/shared/ui/Text';

import { CollapsibleList } from '../ui/CollapsibleList';
import { MemberRow } from '../ui/MemberRow';
import { getSeriesColor } from './getSeriesColor';
import type { Trend } from './trends';

const MAX_SPOKEN_POINT_COUNT = 5;

/** Gives a screen reader the latest points of the member's line, newest first. */
function describeTrend({ row, weighIns }: Trend): string {
  const points = weighIns.slice(-MAX_SPOKEN_POINT_COUNT).map(({ date, percent }) =>
    t('weight.chart.point', {
      percent: formatPercentChange(percent),
      date: formatDate(date, 'd MMMM'),
    }),
  );
  return `${row.name}: ${points.reverse().join(', ') || t('weight.chart.noWeighIn')}`;
}

export function TrendLegend({ trends }: { trends: Trend[] }): ReactNode {
  const theme = useTheme();
  return (
    <CollapsibleList>
      {trends.map((trend, index) => (
        <MemberRow
          key={trend.row.participantId}
          name={trend.row.name}
          person={trend.row.person}
          label={describeTrend(trend)}
        >
          {trend.latest ? (
            <>
              <View style={[styles.swatch, { backgroundColor: getSeriesColor(theme, index) }]} />
              <Text variant="label" align="right" style={styles.percent}>
                {formatPercentChange(trend.latest.percent)}
              </Text>
            </>
          ) : (
            <Text variant="caption" tone="neutral">
              {t('weight.chart.noWeighIn')}
            </Text>
          )}
        </MemberRow>
      ))}
    </CollapsibleList>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 20, height: 4, borderRadius: radius.full },
  percent: { minWidth: 56, fontVariant: ['tabular-nums'] },
});
