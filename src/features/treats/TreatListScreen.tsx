import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { treatsQuery } from './model/treatsQuery';
import { TreatList } from './ui/TreatList';

function TreatListSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={24} width="45%" />
      <Skeleton height={188} />
      <Skeleton height={188} />
    </Column>
  );
}

export function TreatListScreen(): ReactNode {
  const query = useInfiniteQuery(treatsQuery);
  const treats = query.data;

  return (
    <Screen header={<Header title={t('treats.title')} />}>
      {treats && treats.length > 0 ? (
        <TreatList treats={treats} query={query} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {treats ? (
            <EmptyState
              illustration="meal"
              title={t('treats.empty.title')}
              message={t('treats.empty.message')}
              action={{
                title: t('treats.empty.action'),
                onPress: () => router.dismissTo('/pacts'),
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<TreatListSkeleton />} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
