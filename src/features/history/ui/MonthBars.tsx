import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { YearSummary } from '../api/historyApi';

const PLOT_HEIGHT = 120;
const BAR_SPACING = 6;
/** Leaves room for the label above the tallest bar. */
const HEADROOM_RATIO = 1.15;

type Props = { months: YearSummary['months']; currentMonth: string };

/** The days kept in each month. */
export function MonthBars({ months, currentMonth }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const counts = months.map(({ totals }) => totals.keptDayCount);
  const descriptions = months
    .filter(({ month }) => month <= currentMonth)
    .map(({ month, totals }) =>
      t('year.barLabel', { month: formatDate(month, 'MMMM'), count: totals.keptDayCount }),
    );
  const bars = counts.map((value) => ({
    value,
    topLabelComponent: () =>
      value > 0 && (
        <Text variant="captionStrong" allowFontScaling={false} numberOfLines={1}>
          {value}
        </Text>
      ),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('year.barsLabel', { months: descriptions.join(', ') })}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={bars}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={Math.max(1, ...counts) * HEADROOM_RATIO}
          barWidth={width / months.length - BAR_SPACING}
          spacing={BAR_SPACING}
          initialSpacing={BAR_SPACING / 2}
          endSpacing={0}
          barBorderTopLeftRadius={5}
          barBorderTopRightRadius={5}
          frontColor={tones.brand.graphic}
          disableScroll
          disablePress
          hideRules
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisColor={colors.borderStrong}
          xAxisLabelsHeight={0}
        />
      )}
      <Row style={styles.labels}>
        {months.map(({ month }) => (
          <Text
            key={month}
            variant="caption"
            tone="neutral"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {formatDate(month, 'MMMMM')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: PLOT_HEIGHT, pointerEvents: 'none' },
  labels: { gap: 0 },
  label: { flex: 1 },
});
