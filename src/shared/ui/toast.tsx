import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage } from '../api/getErrorMessage';
import { GUTTER, radius, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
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
  message: { flexShrink: 1 },
});
