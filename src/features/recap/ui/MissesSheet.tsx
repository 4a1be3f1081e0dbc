import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { explainMisses } from '../model/explainMisses';

type Standing = Schemas['Standing'];

function MissList({ standing: { misses } }: { standing: Standing }): ReactNode {
  if (misses === null) return <Notice icon="eye-off-outline" text={t('pactDetail.day.hidden')} />;
  if (misses.length === 0) return <Notice icon="sync-outline" text={t('recap.why.syncedLater')} />;
  return (
    <RowGroup>
      {explainMisses(misses).map(({ title, reason }) => (
        <ListRow
          key={title}
          leading={<IconTile icon="moon" tone="neutral" />}
          title={title}
          caption={reason}
        />
      ))}
    </RowGroup>
  );
}

type Props = { standing: Standing; onClose: () => void };

export function MissesSheet({ standing, onClose }: Props): ReactNode {
  const { person, missCount } = standing;
  return (
    <Sheet
      title={t('recap.misses', { count: missCount })}
      subtitle={getPersonName(person, useUserId())}
      accessory={<PetAvatar species={person?.species ?? null} size={48} />}
      onClose={onClose}
    >
      <MissList standing={standing} />
      <Text tone="neutral">{t('recap.why.rule')}</Text>
      <Button variant="outlined" title={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
