import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import { useIsUsageStatsEnabled, useSetUsageStatsEnabled } from '../model/useUsageStatsSetting';

export function UsageStatsRow(): ReactNode {
  const isEnabled = useIsUsageStatsEnabled();
  const setEnabled = useSetUsageStatsEnabled();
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
          onValueChange={setEnabled}
          hitSlop={space.md}
        />
      }
    />
  );
}
