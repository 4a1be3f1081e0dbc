import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/metrics';

import { useGridHeading } from '../model/useGridHeading';

type Props = {
  heading?: ReactNode;
  dates: readonly string[];
  renderCell: (date: string) => ReactNode;
};

/** One line of the day grid. The cells share all the width that the heading leaves. */
export function GridLine({ heading, dates, renderCell }: Props): ReactNode {
  const { width } = useGridHeading();
  const isInline = width !== null;
  return (
    <View style={isInline && styles.line}>
      {isInline && <View style={{ width }}>{heading}</View>}
      {!isInline && heading && <View style={styles.stackedHeading}>{heading}</View>}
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
  stackedHeading: { paddingTop: space.sm },
});
