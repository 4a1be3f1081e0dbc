import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isRefusal } from '@/shared/api/ApiError';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useNow } from '@/shared/time/useNow';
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
      <Skeleton height={214} borderRadius={radius.xl} />
      <Skeleton height={66} />
      <Skeleton height={200} />
    </Column>
  );
}

export function RecapScreen(): ReactNode {
  const { pactId, roundId } = useLocalSearchParams<{ pactId: string; roundId: string }>();
  const now = useNow();
  const query = useRecap(pactId, roundId);
  const recap = isRefusal(query.error) ? undefined : query.data;
  const title = recap ? t('recap.title', { index: recap.round.index }) : t('recap.fallbackTitle');

  return (
    <Screen
      header={<Header title={title} />}
      footer={recap && <RecapActions recap={recap} now={now} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {recap ? (
          <RecapContent recap={recap} now={now} />
        ) : (
          <QueryFallback query={query} skeleton={<RecapSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
