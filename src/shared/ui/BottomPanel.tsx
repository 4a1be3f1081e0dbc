import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

type Props = { children: ReactNode };

/** A screen's footer, clear of the home indicator unless the keyboard covers that. */
export function BottomPanel({ children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? space.md : Math.max(insets.bottom, space.md);
  return (
    <Column
      gap="sm"
      style={[
        styles.panel,
        { paddingBottom, backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: GUTTER, paddingTop: space.md, borderTopWidth: 1 },
});
