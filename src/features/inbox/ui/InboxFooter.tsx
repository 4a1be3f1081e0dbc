import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Inbox } from '@/features/notifications/model/inboxUpdates';
import { useIsOffline } from '@/shared/api/connectivity';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

import { InboxSkeleton } from './InboxSkeleton';

type Props = { query: UseInfiniteQueryResult<Inbox> };

/** The end of the list, or the loading or error state of the next page. */
export function InboxFooter({ query }: Props): ReactNode {
  const hasFailed = useIsOffline() || query.isError;
  if (!query.hasNextPage) {
    return (
      <Text variant="caption" tone="neutral" align="center" style={styles.end}>
        {t('inbox.end', { days: LIMITS.inboxRetentionDays })}
      </Text>
    );
  }
  if (!hasFailed) return <InboxSkeleton rowCount={2} />;
  const retryAction = { title: t('common.retry'), onPress: () => void query.fetchNextPage() };
  return <Notice icon="time-outline" text={t('inbox.loadMoreFailed')} action={retryAction} />;
}

const styles = StyleSheet.create({
  end: { paddingVertical: space.lg },
});
