import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/metrics';

import type { GridHeading } from '../model/useGridHeading';

type Props = {
  heading: GridHeading;
  dates: readonly string[];
  renderCell: (date: string) => ReactNode;
  /** The heading's content. */
  children?: ReactNode;
};

/** One line of the day grid. The cells share all the width that the heading leaves. */
export function GridLine({ heading, dates, renderCell, children }: Props): ReactNode {
  const isInline = heading.layout !== 'stacked';
  return (
    <View style={isInline && styles.line}>
      {isInline && <View style={{ width: heading.width }}>{children}</View>}
      {!isInline && children && <View style={styles.stackedHeading}>{children}</View>}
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
  stackedHeading: { paddingTop: space.sm, paddingRight: space.md },
});
