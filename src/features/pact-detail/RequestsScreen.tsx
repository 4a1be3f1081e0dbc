import { useState, type ReactNode } from 'react';

import { describeSeats } from '@/features/pacts/ui/MemberList';
import type { PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getOpenPactButton } from './model/getOpenPactButton';
import { useRoutePact } from './model/useRoutePact';
import { JoinRequestList } from './ui/JoinRequestList';
import { OwnerOnlyState } from './ui/OwnerOnlyState';
import { PactFallbackScreen } from './ui/PactFallbackScreen';

const PAGE_SIZE = 20;

function RequestsSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={24} width="50%" />
      <Skeleton height={140} />
    </Column>
  );
}

function RequestsContent({ detail }: { detail: PactDetail }): ReactNode {
  const { pact } = detail;
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (!pact.isOwner) return <OwnerOnlyState pact={pact} />;
  if (detail.joinRequests.length === 0) {
    return (
      <EmptyState
        illustration="friends"
        title={t('pactDetail.requests.emptyTitle')}
        message={t('pactDetail.requests.emptyMessage')}
        action={getOpenPactButton(pact.id)}
      />
    );
  }
  return (
    <Section title={pact.terms.title} caption={describeSeats(pact)}>
      <JoinRequestList
        detail={detail}
        maxCount={shownCount}
        moreButton={{
          title: t('pactDetail.requests.showMore'),
          onPress: () => setShownCount(shownCount + PAGE_SIZE),
        }}
      />
      {pact.round?.state === 'active' && (
        <Text tone="neutral">{t('pactDetail.requests.midRound')}</Text>
      )}
    </Section>
  );
}

export function RequestsScreen(): ReactNode {
  const routePact = useRoutePact();
  const { detail, query } = routePact;
  const title = t('pactDetail.requests.title');
  if (!detail) {
    return (
      <PactFallbackScreen routePact={routePact} title={title} skeleton={<RequestsSkeleton />} />
    );
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent onRefresh={query.refetch}>
        <RequestsContent detail={detail} />
      </ScrollContent>
    </Screen>
  );
}
