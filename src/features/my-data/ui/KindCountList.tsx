import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { formatCount } from '@/shared/text/formatCount';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Text } from '@/shared/ui/Text';

import type { KindCount } from '../model/DeviceDataKind';

type Props = { counts: readonly KindCount[] };

export function KindCountList({ counts }: Props): ReactNode {
  return (
    <RowGroup>
      {counts.map(({ kind, count }) => (
        <ListRow
          key={kind.name}
          title={t(`myData.kinds.${kind.name}`)}
          leading={<IconTile icon={kind.icon} tone={kind.tone} size={32} />}
          trailing={
            <Text variant={count > 0 ? 'label' : 'body'} tone={count > 0 ? undefined : 'neutral'}>
              {count > 0 ? formatCount(count) : t('myData.none')}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
