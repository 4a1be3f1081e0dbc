import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Pact, Person, Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { RowGroup } from '@/shared/ui/RowGroup';

type Props = {
  pact: Pact;
  /** Adds each member's score in the latest round. */
  grid?: readonly Schemas['GridRow'][];
  /** Makes every row but the viewer's pressable. */
  onSelect?: (member: Person) => void;
};

export function describeSeats({ memberCount, terms }: Pact): string {
  return t('pactDetail.members.seats', { memberCount, maxMembers: terms.maxMembers });
}

export function MemberList({ pact, grid, onSelect }: Props): ReactNode {
  const userId = useUserId();
  const members = [...pact.members].sort(
    (a, b) => Number(b.id === userId) - Number(a.id === userId),
  );
  return (
    <RowGroup>
      {members.map((member) => {
        const row = grid?.find(({ person }) => person?.id === member.id);
        return (
          <ListRow
            key={member.id}
            leading={<PetAvatar species={member.species} size={40} />}
            title={getPersonName(member, userId)}
            caption={
              row &&
              t('pactDetail.members.score', { keptCount: row.keptCount, missCount: row.missCount })
            }
            trailing={
              member.id === pact.owner.id ? (
                <Pill tone="brand" text={t('pactDetail.members.owner')} />
              ) : undefined
            }
            onPress={onSelect && member.id !== userId ? () => onSelect(member) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
