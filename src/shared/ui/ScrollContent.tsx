import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, space } from '../theme/metrics';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useRefreshControl } from './useRefreshControl';

type Props = ScrollViewProps & {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

/** The scrolling body of a screen, with the gutter and the standard gap between children. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const focusedInputScroll = useFocusedInputScroll();
  return (
    <ScrollView
      // A hardware keyboard can scroll content without a control only if the view takes focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + space.lg },
        contentContainerStyle,
      ]}
      {...focusedInputScroll}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: GUTTER },
});
