import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Banner } from '@/shared/ui/Banner';

type Props = {
  request: Schemas['JoinRequest'];
  /** The number of other pending requests for the same pact. */
  otherCount: number;
};

export function JoinRequestBanner({ request, otherCount }: Props): ReactNode {
  const { pactId, pactTitle, person } = request;
  const values = { name: person.displayName, title: pactTitle };
  return (
    <Banner
      leading={<PetAvatar species={person.species} size={28} />}
      text={
        otherCount === 0
          ? t('home.request', values)
          : t('home.requests', { ...values, count: otherCount })
      }
      emphasis={person.displayName}
      actionTitle={t('home.review')}
      onPress={() => router.push(`/pact/${pactId}/requests`)}
    />
  );
}
