import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props<Item> = {
  list: 'blockList' | 'reportList';
  query: UseQueryResult<Item[]>;
  skeletonRowHeight: number;
  renderItems: (items: Item[]) => ReactNode;
};

/** The frame of the block list and the report history, with their loading and empty states. */
export function SafetyListScreen<Item>({
  list,
  query,
  skeletonRowHeight,
  renderItems,
}: Props<Item>): ReactNode {
  const items = query.data;
  const skeleton = (
    <Column gap="md">
      <Skeleton height={20} width="80%" />
      <Skeleton height={skeletonRowHeight} />
      <Skeleton height={skeletonRowHeight} />
    </Column>
  );
  return (
    <Screen header={<Header title={t(`safety.${list}.title`)} />}>
      <ScrollContent onRefresh={query.refetch}>
        {!items && <QueryFallback query={query} skeleton={skeleton} />}
        {items?.length === 0 && (
          <EmptyState
            illustration={list === 'blockList' ? 'friends' : 'shield'}
            title={t(`safety.${list}.emptyTitle`)}
            message={t(`safety.${list}.emptyMessage`)}
          />
        )}
        {items && items.length > 0 && (
          <>
            <Text tone="neutral">{t(`safety.${list}.introduction`)}</Text>
            {renderItems(items)}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
