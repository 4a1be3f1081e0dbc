import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';

type Props = { block: Schemas['Block']; onUnblock: () => void };

export function BlockCard({ block: { person, createdAt }, onUnblock }: Props): ReactNode {
  return (
    <Card isFlush>
      <ListRow
        title={person.displayName}
        caption={t('safety.blockList.since', { date: formatDate(createdAt, 'd MMM yyyy') })}
        leading={<PetAvatar species={person.species} size={40} />}
        trailing={
          <Button
            size="medium"
            variant="outlined"
            title={t('safety.unblock.confirm')}
            label={t('safety.unblock.action', { name: person.displayName })}
            onPress={onUnblock}
          />
        }
      />
    </Card>
  );
}
