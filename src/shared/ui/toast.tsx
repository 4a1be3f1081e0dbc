import type { ComponentProps, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '../api/getErrorMessage';
import { GUTTER, radius, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Banner } from './Banner';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type BannerProps = ComponentProps<typeof Banner>;

/** Longer than a message's default, to leave time for the tap. */
const BANNER_VISIBILITY_MS = 8000;

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function showBannerToast(banner: BannerProps): void {
  Toast.show({ type: 'banner', props: banner, visibilityTime: BANNER_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(banner.text);
}

function ToastBanner({ onPress, ...banner }: BannerProps): ReactNode {
  const { colors, tones } = useTheme();

  function handlePress(): void {
    Toast.hide();
    onPress();
  }

  return (
    <View
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: tones.brand.graphic }]}
    >
      <Banner {...banner} onPress={handlePress} />
    </View>
  );
}

function ToastMessage({ icon, message }: { icon: IconName; message?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon name={icon} color={colors.background} />
      <Text variant="bodyStrong" style={[styles.message, { color: colors.background }]}>
        {message}
      </Text>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastMessage icon="checkmark-circle" message={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" message={text1} />,
  banner: ({ props }) => <ToastBanner {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: GUTTER,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  banner: {
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderRadius: radius.md + 1,
  },
  message: { flexShrink: 1 },
});
