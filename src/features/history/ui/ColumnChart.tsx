import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Tone } from '@/shared/theme/tones';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const MIN_BAR_SPACING = 4;
const MAX_BAR_WIDTH = 26;
/** Room for the value above the tallest bar. */
const HEADROOM = 16;

type Props = {
  /** A null value draws neither a bar nor a number. */
  columns: { name: string; value: number | null }[];
  /** All of the chart's data, for screen readers. */
  label: string;
  tone?: Tone;
  height?: number;
};

export function ColumnChart({ columns, label, tone = 'brand', height = 120 }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const bars = columns.map(({ value }) => ({
    value: value ?? 0,
    topLabelComponent: () =>
      value !== null && (
        <Text variant="captionStrong" allowFontScaling={false} numberOfLines={1}>
          {value}
        </Text>
      ),
  }));
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const columnWidth = width / columns.length;
  const spacing = Math.max(MIN_BAR_SPACING, columnWidth - MAX_BAR_WIDTH);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, { minHeight: height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        // BarChart sets initialSpacing on two nested views, so a margin centres the bars instead.
        <View style={{ marginLeft: spacing / 2 }}>
          <BarChart
            data={bars}
            width={width - spacing}
            height={height}
            maxValue={(maxValue * height) / (height - HEADROOM)}
            barWidth={columnWidth - spacing}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={5}
            barBorderTopRightRadius={5}
            frontColor={tones[tone].graphic}
            disableScroll
            disablePress
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={colors.borderStrong}
            xAxisLabelsHeight={0}
          />
        </View>
      )}
      <Row style={styles.names}>
        {columns.map(({ name }, index) => (
          <Text
            key={index}
            variant="caption"
            tone="neutral"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {name}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  names: { gap: 0 },
  name: { flex: 1 },
});
