import type { ReactNode } from 'react';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { SwitchRow } from '@/shared/ui/SwitchRow';

import { useIsUsageStatsEnabled, useSetUsageStatsEnabled } from '../model/useUsageStatsSetting';

export function UsageStatsRow(): ReactNode {
  const isEnabled = useIsUsageStatsEnabled();
  const setEnabled = useSetUsageStatsEnabled();
  const isUserLoaded = useCurrentUser().data !== undefined;
  return (
    <SwitchRow
      title={t('safety.usageStats.title')}
      caption={t('safety.usageStats.caption')}
      leading={<IconTile icon="stats-chart" tone="success" />}
      value={isEnabled}
      onChange={setEnabled}
      isDisabled={!isUserLoaded}
    />
  );
}
