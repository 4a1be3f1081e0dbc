import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { MissedDayPresenter } from '@/features/misses/ui/MissedDayPresenter';
import { InboxBell } from '@/features/notifications/ui/InboxBell';
import { NewPactButton } from '@/features/pacts/ui/NewPactButton';
import { PactCardSkeletons } from '@/features/pacts/ui/PactCardSkeletons';
import { FLOATING_BUTTON_CLEARANCE } from '@/shared/ui/FloatingButton';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Wordmark } from '@/shared/ui/Wordmark';

import { HomeContent } from './ui/HomeContent';
import { StreakPill } from './ui/StreakPill';

function HomeSkeleton(): ReactNode {
  return (
    <Column gap="xl">
      <Skeleton height={220} />
      <PactCardSkeletons />
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const query = useHome();
  const home = query.data;
  const hasPacts = Boolean(home?.pacts.length);

  return (
    <Screen
      header={
        <Header navigation="none" title={<Wordmark fontSize={21} />}>
          {home && <StreakPill count={home.streak.count} />}
          <InboxBell unreadCount={home?.unreadCount ?? 0} />
        </Header>
      }
    >
      <ScrollContent onRefresh={query.refetch} contentContainerStyle={hasPacts && styles.content}>
        {home ? (
          <HomeContent home={home} />
        ) : (
          <QueryFallback query={query} skeleton={<HomeSkeleton />} />
        )}
      </ScrollContent>
      {hasPacts && <NewPactButton />}
      <MissedDayPresenter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
