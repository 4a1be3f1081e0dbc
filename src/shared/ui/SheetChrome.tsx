import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n/i18n';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

/** The library's backdrop listens for a tap gesture, which TalkBack's double tap does not send. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  // A keyboard that hides during a plain `close` cancels the animation, and with it `onDismiss`.
  const { forceClose } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Touchable label={t('common.close')} onPress={() => forceClose()} style={styles.backdrop} />
    </BottomSheetBackdrop>
  );
}

/** Decorative, where the library's background is announced as a slider that adjusts nothing. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

/** Decorative, like `SheetBackground`. */
export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  background: { borderRadius: radius.xl, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 4, margin: 10, borderRadius: radius.full },
});
