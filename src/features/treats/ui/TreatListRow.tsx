import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

export function TreatListRow(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        title={t('treats.title')}
        caption={t('treats.caption')}
        leading={<IconTile icon="restaurant" />}
        onPress={() => router.push('/treats')}
      />
    </RowGroup>
  );
}
