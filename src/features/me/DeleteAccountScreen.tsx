import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { pactListQuery } from '@/features/pacts/model/pactQueries';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Pact, User } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { DeletionEffects } from './ui/DeletionEffects';
import { DeletionPanel } from './ui/DeletionPanel';
import { OwnedPactsSection } from './ui/OwnedPactsSection';

function isOwnedAndOpen({ isOwner, state }: Pact): boolean {
  return isOwner && (state === 'recruiting' || state === 'active');
}

function Farewell({ pet }: Pick<User, 'pet'>): ReactNode {
  return (
    <AdaptiveRow gap="lg" leading={<PetAvatar species={pet?.species ?? null} size={64} />}>
      <Column gap="xs">
        <Text variant="heading">{t('account.farewell')}</Text>
        <Text tone="neutral">{t('account.introduction')}</Text>
      </Column>
    </AdaptiveRow>
  );
}

function DeletionSkeleton(): ReactNode {
  return (
    <Column gap="xl">
      <Skeleton height={64} />
      <Skeleton height={180} />
      <Skeleton height={130} />
    </Column>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const userQuery = useCurrentUser();
  const pactsQuery = useQuery({ ...pactListQuery, refetchOnMount: 'always' });
  const user = userQuery.data;
  const ownedPacts = pactsQuery.data?.filter(isOwnedAndOpen);
  const header = <Header title={t('account.title')} />;

  if (!user || !ownedPacts) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <QueryFallback query={user ? pactsQuery : userQuery} skeleton={<DeletionSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<DeletionPanel userId={user.id} ownedPactCount={ownedPacts.length} />}
    >
      <ScrollContent onRefresh={pactsQuery.refetch}>
        <Farewell pet={user.pet} />
        {user.proUntil !== null && (
          <Notice icon="card" tone="warning" text={t('account.subscription')} />
        )}
        {ownedPacts.length > 0 && <OwnedPactsSection pacts={ownedPacts} />}
        <DeletionEffects />
      </ScrollContent>
    </Screen>
  );
}
