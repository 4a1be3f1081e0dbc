import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDeletionCleanup } from '@/features/me/model/useDeletionCleanup';
import { queryClient } from '@/shared/api/queryClient';
import { AccessibilityLayer } from '@/shared/ui/AccessibilityLayer';
import { ToastHost } from '@/shared/ui/toast';

import { OverlayContext } from './OverlayContext';
import { RootNavigator } from './RootNavigator';
import { useApiConnection } from './useApiConnection';
import { useAppFonts } from './useAppFonts';
import { useDeviceSession } from './useDeviceSession';
import { useSessionStage } from './useSessionStage';

export function RootLayout(): ReactNode {
  useApiConnection();
  useDeviceSession();
  const areFontsReady = useAppFonts();
  const stage = useSessionStage();
  const overlay = use(OverlayContext);
  const isReady = areFontsReady && stage !== 'starting';
  useDeletionCleanup(isReady);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>
          <StatusBar style="auto" />
          <AccessibilityLayer style={styles.root}>
            <RootNavigator stage={stage} />
          </AccessibilityLayer>
          {overlay}
        </BottomSheetModalProvider>
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
