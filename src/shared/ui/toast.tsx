import type { ComponentProps, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { getErrorMessage } from '../api/getErrorMessage';
import { GUTTER, radius, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Banner } from './Banner';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type BannerProps = ComponentProps<typeof Banner>;

/** An error takes longer to read, and a banner must leave time for the tap. */
const VISIBILITY_MS = { success: 4000, error: 6000, banner: 8000 };

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function showBannerToast(banner: BannerProps): void {
  Toast.show({ type: 'banner', props: banner, visibilityTime: VISIBILITY_MS.banner });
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

/** The last toast stays mounted off screen, where a screen reader would still reach it. */
function ToastContent({
  type,
  isVisible,
  text1,
  props,
}: ToastConfigParams<BannerProps>): ReactNode {
  const icon = type === 'error' ? 'alert-circle' : 'checkmark-circle';
  return (
    <View aria-hidden={!isVisible} style={styles.content}>
      {type === 'banner' ? (
        <ToastBanner {...props} />
      ) : (
        <ToastMessage icon={icon} message={text1} />
      )}
    </View>
  );
}

const renderToast = (params: ToastConfigParams<BannerProps>): ReactNode => (
  <ToastContent {...params} />
);

const toastConfig: ToastConfig = { success: renderToast, error: renderToast, banner: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + space.sm} />;
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  banner: {
    alignSelf: 'stretch',
    borderWidth: 1,
    borderRadius: radius.md + 1,
  },
  message: { flexShrink: 1 },
});
