import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isRefusal } from '@/shared/api/ApiError';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { radius } from '@/shared/theme/metrics';
import { useNow } from '@/shared/time/useNow';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { useRecap } from './model/useRecap';
import { RecapActions } from './ui/RecapActions';
import { RecapContent } from './ui/RecapContent';

function RecapSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={240} borderRadius={radius.xl} />
      <Skeleton height={200} />
      <Skeleton height={24} width="55%" />
      <Skeleton height={56} />
    </Column>
  );
}

export function RecapScreen(): ReactNode {
  const { pactId, roundId } = useLocalSearchParams<{ pactId: string; roundId: string }>();
  const now = useNow();
  const query = useRecap(pactId, roundId);
  const isUnavailable = isRefusal(query.error);
  const recap = isUnavailable ? undefined : query.data;
  const title = recap ? t('recap.title', { index: recap.round.index }) : t('recap.fallbackTitle');

  return (
    <Screen
      header={<Header title={title} />}
      footer={recap && <RecapActions recap={recap} now={now} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {recap && <RecapContent recap={recap} now={now} />}
        {isUnavailable && (
          <EmptyState
            illustration="search"
            title={t('recap.unavailable.title')}
            message={t('recap.unavailable.message')}
            action={{ title: t('common.done'), onPress: navigateBack }}
          />
        )}
        {!recap && !isUnavailable && <QueryFallback query={query} skeleton={<RecapSkeleton />} />}
      </ScrollContent>
    </Screen>
  );
}
