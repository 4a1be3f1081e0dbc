import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Banner } from '@/shared/ui/Banner';

type Props = { challenges: readonly Schemas['Challenge'][] };

/** One banner for each open challenge. The parent supplies the gap between them. */
export function OpenVoteBanners({ challenges }: Props): ReactNode {
  const userId = useUserId();
  return challenges.map(({ id, pact, person, canVote }) => (
    <Banner
      key={id}
      tone="violet"
      leading={<PetAvatar species={person.species} size={28} />}
      text={
        person.id === userId
          ? t('votes.banner.own', { title: pact.title })
          : t('votes.banner.friend', { name: person.displayName, title: pact.title })
      }
      emphasis={person.id === userId ? undefined : person.displayName}
      actionTitle={t(canVote ? 'votes.banner.vote' : 'votes.banner.view')}
      onPress={() => router.push(`/vote/${id}`)}
    />
  ));
}
