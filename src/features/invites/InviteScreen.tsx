import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getPactDetailQuery } from '@/features/pacts/model/pactQueries';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { InviteContent } from './ui/InviteContent';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={56} width="70%" />
    <Skeleton height={340} />
    <Skeleton height={128} />
  </Column>
);

const UNAVAILABLE_ACTIONS = {
  ended: { title: t('invite.endedAction'), onPress: () => router.replace('/new-pact') },
  notMember: { title: t('common.done'), onPress: navigateBack },
};

function UnavailableInvite({ reason }: { reason: 'ended' | 'notMember' }): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        illustration="lock"
        title={t(`invite.${reason}Title`)}
        message={t(`invite.${reason}Message`)}
        action={UNAVAILABLE_ACTIONS[reason]}
      />
    </ScrollContent>
  );
}

function InviteBody({ pactId, isNew }: { pactId: string; isNew: boolean }): ReactNode {
  const query = useQuery(getPactDetailQuery(pactId));
  if (!query.data) {
    return (
      <ScrollContent>
        <QueryFallback query={query} skeleton={SKELETON} />
      </ScrollContent>
    );
  }
  const { invite, state } = query.data.pact;
  if (state === 'ended' || state === 'archived') return <UnavailableInvite reason="ended" />;
  if (!invite) return <UnavailableInvite reason="notMember" />;
  return (
    <InviteContent detail={query.data} invite={invite} isNew={isNew} onRefresh={query.refetch} />
  );
}

export function InviteScreen(): ReactNode {
  const params = useLocalSearchParams<{ pactId: string; isNew?: string }>();
  const isNew = params.isNew === 'true';
  return (
    <Screen header={isNew ? <Header navigation="close" /> : <Header title={t('invite.title')} />}>
      <InviteBody pactId={params.pactId} isNew={isNew} />
    </Screen>
  );
}
