import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPercentChange } from '@/features/weight/model/percentChange';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Text } from '@/shared/ui/Text';

import { MemberList } from '../ui/MemberList';
import { MemberRow } from '../ui/MemberRow';
import { getSeriesColor } from './getSeriesColor';
import type { Trend } from './trends';

/** Gives a screen reader the points of the member's line. */
function describeTrend({ row, weighIns }: Trend): string {
  const points = weighIns.map(({ date, percent }) =>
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
    <MemberList>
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
    </MemberList>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 20, height: 4, borderRadius: radius.full },
  percent: { minWidth: 56, fontVariant: ['tabular-nums'] },
});
