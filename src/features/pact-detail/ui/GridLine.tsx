import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

type Props = {
  heading?: ReactNode;
  dates: readonly string[];
  renderCell: (date: string) => ReactNode;
};

/** The window width, at the default text size, below which a name and seven cells do not fit. */
const MIN_INLINE_WIDTH = 360;

/** One line of the day grid. On a narrow screen, or with large text, the heading goes on top. */
export function GridLine({ heading, dates, renderCell }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  return (
    <View style={isInline && styles.line}>
      <View style={isInline ? styles.inlineHeading : styles.stackedHeading}>{heading}</View>
      <View style={[styles.line, isInline && styles.fill]}>
        {dates.map((date) => (
          <View key={date} style={styles.fill}>
            {renderCell(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  inlineHeading: { width: 94, paddingLeft: 6, paddingRight: 2 },
  stackedHeading: { paddingLeft: 6, paddingTop: 4 },
});
