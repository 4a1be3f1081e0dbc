import type { ReactNode } from 'react';

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { getInboxItems } from '@/features/notifications/model/inboxUpdates';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { useInbox } from './model/useInbox';
import { useMarkAllRead } from './model/useMarkRead';
import { InboxList } from './ui/InboxList';
import { InboxSkeleton } from './ui/InboxSkeleton';

/** With large text the button is an icon, because its words would push out the screen's title. */
function MarkAllReadButton({ onPress }: { onPress: () => void }): ReactNode {
  const title = t('inbox.markAllRead');
  return useIsTextLarge() ? (
    <IconButton icon="checkmark-done" label={title} onPress={onPress} />
  ) : (
    <Button variant="plain" size="medium" title={title} onPress={onPress} />
  );
}

export function InboxScreen(): ReactNode {
  const query = useInbox();
  const unreadCount = useHome().data?.unreadCount ?? 0;
  const markAllRead = useMarkAllRead(unreadCount);
  const items = query.data ? getInboxItems(query.data) : [];
  const hasUnread = items.some(({ isRead }) => !isRead) || (query.hasNextPage && unreadCount > 0);

  return (
    <Screen
      header={
        <Header title={t('inbox.title')}>
          {hasUnread && <MarkAllReadButton onPress={markAllRead} />}
        </Header>
      }
    >
      {items.length > 0 ? (
        <InboxList items={items} query={query} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {query.data ? (
            <EmptyState
              illustration="bell"
              title={t('inbox.emptyTitle')}
              message={t('inbox.emptyMessage')}
              action={{ title: t('inbox.emptyAction'), variant: 'tinted', onPress: navigateBack }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<InboxSkeleton rowCount={6} />} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
