import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    // Android emits only the `Did` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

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
