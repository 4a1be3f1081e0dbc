import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

type Props = { friends: readonly Schemas['ReferredFriend'][] };

export function FriendList({ friends }: Props): ReactNode {
  return (
    <Section title={t('referrals.friends.title')}>
      <RowGroup>
        {friends.map(({ person, joinedAt, hasCheckedIn }, index) => (
          <ListRow
            key={person?.id ?? index}
            title={person?.displayName ?? t('referrals.friends.hidden')}
            caption={t('referrals.friends.joined', { date: formatDate(joinedAt) })}
            leading={<PetAvatar species={person?.species ?? null} size={40} />}
            trailing={
              <Pill
                tone={hasCheckedIn ? 'success' : 'neutral'}
                text={t(`referrals.friends.${hasCheckedIn ? 'checkedIn' : 'waiting'}`)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
