import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/i18n';
import { useAndroidBackButton } from '../navigation/useAndroidBackButton';
import { useScreenBlur } from '../navigation/useScreenBlur';
import { GUTTER, radius, space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { IsInsideSheetContext } from './IsInsideSheetContext';
import { useRegisterOpenSheet } from './openSheets';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Shown to the right of the title. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

/** A bottom sheet that opens when it mounts and slides away when it unmounts. */
export function Sheet({ title, subtitle, accessory, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useRegisterOpenSheet();
  useAndroidBackButton(onClose);
  // Sheets are drawn above the navigator, so one would cover a screen that a link or notification opens.
  useScreenBlur(onClose);

  // The modal also reports the dismissal that follows an unmount, when another sheet may be open.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - space.lg}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.borderStrong }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="lg"
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, space.lg) }]}
        >
          <Row gap="md">
            <Column fill>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {subtitle !== undefined && <Text tone="neutral">{subtitle}</Text>}
            </Column>
            {accessory}
          </Row>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.xl },
  handle: { width: 40 },
  content: { paddingHorizontal: GUTTER, paddingTop: space.sm },
});
