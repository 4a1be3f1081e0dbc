import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useHome, useHomePact } from '@/features/check-ins/model/useQueuedViews';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { useRequestableDates } from './model/useRequestableDates';
import { useRequestDayOff } from './model/useRequestDayOff';
import { DayOffForm } from './ui/DayOffForm';

const SKELETON = (
  <Column gap="lg">
    <Skeleton height={25} width="45%" />
    <Skeleton height={132} />
    <Skeleton height={96} />
    <Skeleton height={150} />
  </Column>
);

export function DayOffScreen(): ReactNode {
  const { pactId, date } = useLocalSearchParams<{ pactId: string; date?: string }>();
  const homeQuery = useHome();
  const pact = useHomePact(pactId);
  const requestableDates = useRequestableDates(pactId);
  const { mutate, isPending, isSuccess } = useRequestDayOff(pactId);
  // The new request can arrive before the screen closes, and must not read as "nothing to ask for".
  const isSending = isPending || isSuccess;

  return (
    <Screen header={<Header navigation="close" title={t('dayOff.action')} />}>
      {pact?.round && (requestableDates.length > 0 || isSending) ? (
        <DayOffForm
          pact={pact}
          roundId={pact.round.id}
          requestableDates={requestableDates}
          initialDates={date ? [date] : []}
          isSending={isSending}
          onSubmit={mutate}
        />
      ) : (
        <ScrollContent>
          {homeQuery.data ? (
            <EmptyState
              illustration="calendar"
              title={t('dayOff.empty.title')}
              message={t('dayOff.empty.message')}
              action={{ title: t('common.done'), onPress: navigateBack }}
            />
          ) : (
            <QueryFallback query={homeQuery} skeleton={SKELETON} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
