import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme/metrics';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...viewProps }: Props): ReactNode {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...viewProps} />;
}

/** Lays its children out in a line, centred vertically. */
export function Row({
  gap = 'sm',
  wrap,
  style,
  ...columnProps
}: Props & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
