import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { ChartDescriptions } from '@/features/history/ui/ChartDescriptions';
import { getMoodName, MAX_MOOD, MOODS, roundMood } from '@/features/mood/model/moodScale';
import { MoodFace } from '@/shared/art/MoodFace';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { TrendSlot } from '../model/moodTrend';

const BAND_HEIGHT = 26;
const PLOT_HEIGHT = BAND_HEIGHT * MAX_MOOD;
const PLOT_TOP_INSET = 10;
const AXIS_LABEL_WIDTH = 24;

type AxisProps = { slots: TrendSlot[]; getSlotCenter: (slotIndex: number) => number };

function AxisLabels({ slots, getSlotCenter }: AxisProps): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {slots.map(
        ({ name, axisLabel }, slotIndex) =>
          axisLabel !== '' && (
            <Text
              key={name}
              variant="caption"
              tone="neutral"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={[styles.axisLabel, { left: getSlotCenter(slotIndex) }]}
            >
              {axisLabel}
            </Text>
          ),
      )}
    </View>
  );
}

type Props = { slots: TrendSlot[] };

/** Each mood is the centre of a horizontal band, with its face on the left. */
export function MoodLineChart({ slots }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const getSlotCenter = (slotIndex: number): number => ((slotIndex + 0.5) * width) / slots.length;
  const points = slots.flatMap(({ mood }, slotIndex) =>
    mood === null ? [] : [{ mood, x: getSlotCenter(slotIndex) }],
  );
  const descriptions = slots.map(({ name, mood }) =>
    mood === null
      ? null
      : t('reports.mood.pointLabel', { name, mood: getMoodName(roundMood(mood)) }),
  );
  const data = points.map(({ mood, x }, index) => ({
    value: mood - 0.5,
    spacing: (points[index + 1]?.x ?? width) - x,
  }));

  return (
    <Row style={styles.chart}>
      <Column style={styles.faces}>
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={20} />
        ))}
      </Column>
      <Column fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View aria-hidden style={styles.plot}>
          {width > 0 && (
            <LineChart
              data={data}
              width={width}
              height={PLOT_HEIGHT}
              yAxisExtraHeight={PLOT_TOP_INSET}
              maxValue={MAX_MOOD}
              noOfSections={MAX_MOOD}
              initialSpacing={points[0]?.x}
              endSpacing={0}
              color={tones.brand.graphic}
              thickness={2}
              dataPointsColor={tones.brand.graphic}
              dataPointsRadius={3.5}
              rulesType="solid"
              rulesColor={colors.border}
              disableScroll
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisColor={colors.borderStrong}
              xAxisLabelsHeight={0}
            />
          )}
        </View>
        <AxisLabels slots={slots} getSlotCenter={getSlotCenter} />
        <ChartDescriptions descriptions={descriptions} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  plot: { pointerEvents: 'none' },
  faces: {
    height: PLOT_HEIGHT,
    marginTop: PLOT_TOP_INSET,
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
  },
  axis: { height: 20 },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, marginLeft: -AXIS_LABEL_WIDTH / 2 },
});
