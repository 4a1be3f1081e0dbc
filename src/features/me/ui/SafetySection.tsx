import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { UsageStatsRow } from '@/features/usage-stats/ui/UsageStatsRow';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

export function SafetySection(): ReactNode {
  return (
    <Section title={t('safety.title')}>
      <RowGroup>
        <ListRow
          title={t('safety.blockList.title')}
          caption={t('safety.blockList.caption')}
          leading={<IconTile icon="ban" tone="violet" />}
          onPress={() => router.push('/me/blocked')}
        />
        <ListRow
          title={t('safety.reportList.title')}
          caption={t('safety.reportList.caption')}
          leading={<IconTile icon="flag" tone="warning" />}
          onPress={() => router.push('/me/reports')}
        />
        <ListRow
          title={t('permissions.title')}
          caption={t('permissions.caption')}
          leading={<IconTile icon="key" tone="info" />}
          onPress={() => router.push('/me/permissions')}
        />
        <UsageStatsRow />
      </RowGroup>
    </Section>
  );
}
