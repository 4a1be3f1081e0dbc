import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

const SKELETON = (
  <Column gap="sm">
    <Skeleton height={68} />
    <Skeleton height={68} />
  </Column>
);

type Props = { query: UseQueryResult };

/** Shown until the prices load. A failure is a compact notice, so its retry shows without scrolling. */
export function PlansFallback({ query }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline && !query.error) return <QueryFallback query={query} skeleton={SKELETON} />;
  return (
    <Notice
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      text={t(isOffline ? 'paywall.offline' : 'paywall.plansFailed')}
      action={{ title: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
