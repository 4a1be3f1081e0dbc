import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import { useIsUsageStatsEnabled, useSetUsageStatsEnabled } from '../model/useUsageStatsSetting';

export function UsageStatsRow(): ReactNode {
  const isEnabled = useIsUsageStatsEnabled();
  const setEnabled = useSetUsageStatsEnabled();
  const isUserLoaded = useCurrentUser().data !== undefined;
  const title = t('safety.usageStats.title');
  return (
    <ListRow
      title={title}
      caption={t('safety.usageStats.caption')}
      leading={<IconTile icon="stats-chart" tone="success" />}
      trailing={
        <Switch
          aria-label={title}
          value={isEnabled}
          disabled={!isUserLoaded}
          onValueChange={setEnabled}
          hitSlop={space.md}
        />
      }
    />
  );
}
