import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';
import { OfflineBanner } from './OfflineBanner';
import { Column } from './Stack';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

type Props = {
  header?: ReactNode;
  /** Fixed under the content and above the keyboard, usually an `ActionBar`. */
  footer?: ReactNode;
  hasGradient?: boolean;
  /** For screens without anything to sync, such as sign-in. */
  hidesOfflineBanner?: boolean;
  children: ReactNode;
};

/** The frame of every screen: background, top safe area, keyboard avoidance and offline banner. */
export function Screen({
  header,
  footer,
  hasGradient,
  hidesOfflineBanner,
  children,
}: Props): ReactNode {
  const { colors, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android's hide event reports the window without its system bars, which would leave their
      // height as padding in an edge-to-edge layout.
      enabled={Platform.OS === 'ios' || isKeyboardVisible}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {hasGradient && (
        <LinearGradient
          colors={gradients.screen}
          locations={[0, 0.7]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {header}
      {!hidesOfflineBanner && <OfflineBanner />}
      <Column fill>{children}</Column>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
