import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Home } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Banner } from '@/shared/ui/Banner';

type Props = { joinRequests: Home['joinRequests'] };

/** One banner for each pact that has pending requests. */
export function JoinRequestBanners({ joinRequests }: Props): ReactNode {
  const requestPerPact = new Map(joinRequests.map((request) => [request.pactId, request]));
  return [...requestPerPact.values()].map(({ pactId, pactTitle, person }) => {
    const otherCount = joinRequests.filter((request) => request.pactId === pactId).length - 1;
    const values = { name: person.displayName, title: pactTitle };
    return (
      <Banner
        key={pactId}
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
  });
}
