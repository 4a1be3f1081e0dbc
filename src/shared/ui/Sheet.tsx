import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '../navigation/useAndroidBackButton';
import { useScreenBlur } from '../navigation/useScreenBlur';
import { GUTTER, space } from '../theme/metrics';
import { AccessibilityLayer } from './AccessibilityLayer';
import { IsInsideSheetContext } from './IsInsideSheetContext';
import { useRegisterOpenSheet } from './openSheets';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { Row } from './Stack';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';

type Props = {
  title: string;
  subtitle?: string;
  /** Shown to the right of the title. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** A bottom sheet that opens when it mounts and slides away when it unmounts. */
export function Sheet({ title, subtitle, accessory, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const focusedInputScroll = useFocusedInputScroll();
  const modalRef = useRef<BottomSheetModal>(null);
  const headingRef = useRef<View>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const sheetId = useRegisterOpenSheet();
  useAndroidBackButton(onClose);
  // Sheets are drawn above the navigator, so one would cover a screen that a link or notification opens.
  useScreenBlur(onClose);

  // The modal also reports the dismissal that follows an unmount, when another sheet may be open.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  function focusHeading(snapIndex: number): void {
    if (snapIndex === 0 && headingRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={focusHeading}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - space.lg}
      keyboardBlurBehavior="restore"
      // Edge-to-edge Android does not resize the window, so the sheet moves itself in this mode.
      android_keyboardInputMode="adjustPan"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...focusedInputScroll}>
        <AccessibilityLayer
          sheetId={sheetId}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom + space.sm, space.lg) }]}
        >
          <Row gap="md">
            <View ref={headingRef} accessible style={styles.heading}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {subtitle !== undefined && <Text tone="neutral">{subtitle}</Text>}
            </View>
            {accessory}
          </Row>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </AccessibilityLayer>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: GUTTER, paddingTop: space.sm },
  heading: { flex: 1 },
});
