import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';

import type { FeedState } from '../model/useFeed';

type Props = { feed: FeedState };

function FeedSkeleton(): ReactNode {
  return (
    <Column gap="lg" style={styles.skeleton}>
      {[0, 1].map((index) => (
        <Row key={index} gap="md">
          <Skeleton height={40} width={40} borderRadius={radius.full} />
          <Column fill gap="sm">
            <Skeleton height={14} width="60%" />
            <Skeleton height={10} width="30%" />
          </Column>
          <Skeleton height={44} width={44} borderRadius={radius.full} />
        </Row>
      ))}
    </Column>
  );
}

/** The feed's loading, empty and error states, for the first page and for the next one. */
export function FeedFooter({ feed: { query, rows } }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (!query.data)
    return <QueryFallback query={query} size="section" skeleton={<FeedSkeleton />} />;
  if (rows.length === 0) {
    return (
      <EmptyState
        size="section"
        illustration="calendar"
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
      />
    );
  }
  if (!query.hasNextPage) return null;
  if (!isOffline && !query.isError) return <FeedSkeleton />;
  return (
    <Notice
      icon="cloud-offline-outline"
      text={t('feed.loadMoreFailed')}
      action={{ title: t('common.retry'), onPress: () => void query.fetchNextPage() }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: space.md },
});
