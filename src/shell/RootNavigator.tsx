import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/shared/theme/useTheme';

import type { SessionStage } from './useSessionStage';

type Props = { stage: SessionStage };

export function RootNavigator({ stage }: Props): ReactNode {
  const { mode, colors } = useTheme();
  const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, border: colors.border },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage === 'ready'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="join/[code]" options={{ animation: 'none' }} />
        <Stack.Screen name="invite/[code]" options={{ animation: 'none' }} />
      </Stack>
    </ThemeProvider>
  );
}
