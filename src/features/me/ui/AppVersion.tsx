import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Text } from '@/shared/ui/Text';

export function AppVersion(): ReactNode {
  return (
    <Text variant="caption" tone="neutral" align="center">
      {t('me.version', { version: Constants.expoConfig?.version })}
    </Text>
  );
}
