import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Tone } from '@/shared/theme/tones';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { ChartDescriptions } from './ChartDescriptions';

const MIN_BAR_SPACING = 4;
const MAX_BAR_WIDTH = 26;
/** Room for the value above the tallest bar. */
const HEADROOM = 16;

type Props = {
  /** A null value draws neither a bar nor a number, and screen readers skip its description. */
  columns: { name: string; value: number | null; description: string }[];
  /** The value of a full-height bar. Defaults to the largest value in `columns`. */
  maxValue?: number;
  tone?: Tone;
  height?: number;
};

export function ColumnChart({ columns, maxValue, tone = 'brand', height = 120 }: Props): ReactNode {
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
  const topValue = maxValue ?? Math.max(1, ...bars.map(({ value }) => value));
  const columnWidth = width / columns.length;
  const spacing = Math.max(MIN_BAR_SPACING, columnWidth - MAX_BAR_WIDTH);

  return (
    <View
      style={{ minHeight: height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        // BarChart sets initialSpacing on two nested views, so a margin centres the bars instead.
        <View aria-hidden style={[styles.plot, { marginLeft: spacing / 2 }]}>
          <BarChart
            data={bars}
            width={width - spacing}
            height={height}
            maxValue={(topValue * height) / (height - HEADROOM)}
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
      <Row aria-hidden style={styles.names}>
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
      <ChartDescriptions
        descriptions={columns.map(({ value, description }) =>
          value === null ? null : description,
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  names: { gap: 0 },
  name: { flex: 1 },
});
