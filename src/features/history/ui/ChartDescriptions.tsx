import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** One for each column of the chart. A screen reader skips a column whose description is null. */
type Props = { descriptions: readonly (string | null)[] };

/** Covers a chart with invisible columns, which a screen reader explores one at a time. */
export function ChartDescriptions({ descriptions }: Props): ReactNode {
  return (
    <View role="list" style={styles.columns}>
      {descriptions.map((description, index) =>
        description === null ? (
          <View key={index} aria-hidden style={styles.column} />
        ) : (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={description}
            style={styles.column}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { ...StyleSheet.absoluteFillObject, flexDirection: 'row' },
  column: { flex: 1 },
});
