import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConsentNotice } from '@/features/legal/ui/ConsentNotice';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Column } from '@/shared/ui/Stack';

import { useAppleSignIn } from './model/useAppleSignIn';
import { BackdropCircles } from './ui/BackdropCircles';
import { WelcomeHero } from './ui/WelcomeHero';

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const apple = useAppleSignIn();
  return (
    <Screen hasGradient hidesOfflineBanner header={<BackdropCircles />}>
      <ScrollContent contentContainerStyle={{ gap: space.xs, paddingBottom: insets.bottom }}>
        <WelcomeHero />
        <Column gap="md">
          {apple.isAvailable && (
            <Button
              title={t('signIn.withApple')}
              icon="logo-apple"
              variant="contrast"
              isLoading={apple.isPending}
              onPress={apple.startSignIn}
            />
          )}
          <Button
            title={t('signIn.withEmail')}
            icon="mail-outline"
            variant={apple.isAvailable ? 'outlined' : 'filled'}
            onPress={() => router.navigate('/sign-in/email')}
          />
        </Column>
        <ConsentNotice />
      </ScrollContent>
    </Screen>
  );
}
