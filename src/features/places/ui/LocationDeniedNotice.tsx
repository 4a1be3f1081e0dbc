import type { ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { showErrorToast } from '@/shared/ui/toast';

export function LocationDeniedNotice(): ReactNode {
  const { openAppSettings } = useAdapters();
  return (
    <Notice
      icon="navigate-outline"
      tone="warning"
      text={t('places.picker.denied')}
      action={{
        title: t('places.picker.settings'),
        onPress: () => void openAppSettings().catch(showErrorToast),
      }}
    />
  );
}
