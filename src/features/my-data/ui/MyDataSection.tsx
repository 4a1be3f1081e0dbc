import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

export function MyDataSection(): ReactNode {
  return (
    <Section title={t('myData.title')}>
      <RowGroup>
        <ListRow
          title={t('myData.export.title')}
          caption={t('myData.export.caption')}
          leading={<IconTile icon="share" tone="teal" />}
          onPress={() => router.push('/me/export')}
        />
        <ListRow
          title={t('myData.import.title')}
          caption={t('myData.import.caption')}
          leading={<IconTile icon="download" tone="success" />}
          onPress={() => router.push('/me/import')}
        />
      </RowGroup>
    </Section>
  );
}
