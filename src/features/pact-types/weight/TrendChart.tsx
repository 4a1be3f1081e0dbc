import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { formatPercentChange } from '@/features/weight/model/percentChange';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { typography } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { COLLAPSED_ROW_COUNT } from '../ui/CollapsibleList';
import { getSeriesColor } from './getSeriesColor';
import { getChartAxis, getChartPoints, type Trend } from './trends';

const PLOT_HEIGHT = 140;
const AXIS_LABEL_WIDTH = 40;
const PLOT_PADDING = space.sm;
/** With more dates than this, the dots would merge into a band. */
const MAX_DOTTED_DATE_COUNT = 14;

type Props = { trends: Trend[]; dates: string[] };

export function TrendChart({ trends, dates }: Props): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const { minPercent, stepPercent, sectionCount } = getChartAxis(
    trends.flatMap(({ weighIns }) => weighIns.map(({ percent }) => percent)),
  );
  const lastDate = dates.map((date) => formatDate(date, 'd MMM')).at(-1);

  // The chart plots each value's distance from the axis minimum, and the labels restore the percent.
  const dataSet = trends.map(({ row, weighIns }, index) => {
    const color = getSeriesColor(theme, index);
    const isColored = index < COLLAPSED_ROW_COUNT;
    return {
      data: getChartPoints(weighIns, dates).map(({ percent, isMeasured }) => ({
        value: percent - minPercent,
        hideDataPoint: !isMeasured,
      })),
      color,
      thickness: row.isViewer ? 3 : 2,
      dataPointsColor: color,
      dataPointsRadius: 3.5,
      hideDataPoints: !isColored || dates.length > MAX_DOTTED_DATE_COUNT,
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('weight.chart.label', { date: lastDate })}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          // Later lines are drawn on top, and the viewer's is the first.
          dataSet={dataSet.reverse()}
          width={plotWidth}
          height={PLOT_HEIGHT}
          initialSpacing={PLOT_PADDING}
          endSpacing={0}
          spacing={(plotWidth - 2 * PLOT_PADDING) / dates.length}
          disableScroll
          // The axis has a fixed width. The legend repeats the values at the user's text size.
          allowFontScaling={false}
          interpolateMissingValues={false}
          maxValue={stepPercent * sectionCount}
          noOfSections={sectionCount}
          yAxisLabelTexts={Array.from({ length: sectionCount + 1 }, (_, index) =>
            formatPercentChange(minPercent + index * stepPercent, 0),
          )}
          yAxisLabelWidth={AXIS_LABEL_WIDTH}
          yAxisTextStyle={[typography.caption, { color: theme.colors.textMuted }]}
          yAxisThickness={0}
          xAxisColor={theme.colors.border}
          xAxisLabelsHeight={0}
          rulesType="solid"
          rulesColor={theme.colors.border}
        />
      )}
      <Row style={styles.dates}>
        <Text variant="caption" tone="neutral">
          {t('weight.chart.start')}
        </Text>
        <Text variant="caption" tone="neutral">
          {lastDate}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: PLOT_HEIGHT + space.xxl, pointerEvents: 'none' },
  dates: { justifyContent: 'space-between', paddingLeft: AXIS_LABEL_WIDTH },
});
