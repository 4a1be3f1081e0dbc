import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme/metrics';
import { useIsTextLarge } from '../theme/useIsTextLarge';

type Props = ViewProps & { leading?: ReactNode; trailing?: ReactNode; gap?: keyof typeof space };

/** Sets `children` between `leading` and `trailing`: in a line, or stacked when the text is large. */
export function AdaptiveRow({
  leading,
  trailing,
  gap = 'md',
  children,
  style,
  ...viewProps
}: Props): ReactNode {
  const isStacked = useIsTextLarge();
  return (
    <View
      style={[isStacked ? styles.column : styles.row, { gap: space[gap] }, style]}
      {...viewProps}
    >
      {leading}
      <View style={isStacked ? styles.fullWidth : styles.fill}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-start', justifyContent: 'center' },
  fill: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
});
