import type { ReactNode } from 'react';

import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import type { Benefit } from '../model/benefits';
import { openPaywall } from '../model/openPaywall';
import { ProLock } from './ProLock';

/** `caption` names Pro, because screen readers do not announce the lock. */
type Props = { benefit: Benefit; icon: IconName; title: string; caption: string };

export function LockedOption({ benefit, icon, title, caption }: Props): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        title={title}
        caption={caption}
        leading={<IconTile icon={icon} />}
        trailing={<ProLock />}
        onPress={() => openPaywall(benefit)}
      />
    </Card>
  );
}
