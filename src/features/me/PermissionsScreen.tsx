import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Text } from '@/shared/ui/Text';

import { DEVICE_PERMISSIONS } from './model/devicePermissions';
import { PermissionCard } from './ui/PermissionCard';

export function PermissionsScreen(): ReactNode {
  return (
    <Screen hidesOfflineBanner header={<Header title={t('permissions.title')} />}>
      <ScrollContent>
        <Text tone="neutral">{t('permissions.introduction')}</Text>
        {DEVICE_PERMISSIONS.map((permission) => (
          <PermissionCard key={permission.name} permission={permission} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
