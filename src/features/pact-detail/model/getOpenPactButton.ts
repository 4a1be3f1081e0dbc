import { router } from 'expo-router';

import { t } from '@/shared/i18n/i18n';
import type { ButtonProps } from '@/shared/ui/Button';

/** Returns to Pact Detail, or replaces the current screen when it was opened from elsewhere. */
export function getOpenPactButton(pactId: string): ButtonProps {
  return { title: t('pactDetail.openPact'), onPress: () => router.dismissTo(`/pact/${pactId}`) };
}
