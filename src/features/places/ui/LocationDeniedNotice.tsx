import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { SettingsNotice } from '@/shared/ui/SettingsNotice';

export function LocationDeniedNotice(): ReactNode {
  return <SettingsNotice icon="navigate-outline" text={t('places.picker.denied')} />;
}
