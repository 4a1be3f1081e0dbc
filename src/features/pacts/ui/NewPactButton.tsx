import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { FloatingButton } from '@/shared/ui/FloatingButton';

export function NewPactButton(): ReactNode {
  return (
    <FloatingButton label={t('pacts.createAction')} onPress={() => router.push('/new-pact')} />
  );
}
