import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { Person, Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

import { blocksQuery } from './model/safetyQueries';
import { SafetyListScreen } from './ui/SafetyListScreen';
import { UnblockSheet } from './ui/UnblockSheet';

export function BlockListScreen(): ReactNode {
  const query = useQuery(blocksQuery);
  const [selectedPerson, setSelectedPerson] = useState<Person | null>(null);

  function renderBlock({ person, createdAt }: Schemas['Block']): ReactNode {
    return (
      <ListRow
        key={person.id}
        title={person.displayName}
        caption={t('safety.blockList.since', { date: formatDate(createdAt, 'd MMM yyyy') })}
        leading={<PetAvatar species={person.species} size={40} />}
        trailing={
          <Button
            size="medium"
            variant="outlined"
            title={t('safety.unblock.confirm')}
            label={t('safety.unblock.action', { name: person.displayName })}
            onPress={() => setSelectedPerson(person)}
          />
        }
      />
    );
  }

  return (
    <>
      <SafetyListScreen
        list="blockList"
        query={query}
        skeletonRowHeight={68}
        renderItems={(blocks) => <RowGroup>{blocks.map(renderBlock)}</RowGroup>}
      />
      {selectedPerson && (
        <UnblockSheet person={selectedPerson} onClose={() => setSelectedPerson(null)} />
      )}
    </>
  );
}
