import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

type Props = { pactId: string };

export function DayOffRow({ pactId }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="bed" tone="teal" />}
      title={t('dayOff.action')}
      caption={t('dayOff.actionCaption')}
      onPress={() => router.push(`/pact/${pactId}/day-off`)}
    />
  );
}
