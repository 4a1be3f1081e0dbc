import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedDateHeading } from '@/features/feed/ui/FeedDateHeading';
import {
  describeInboxItem,
  PACT_LIST_HREF,
} from '@/features/notifications/model/describeInboxItem';
import type { Inbox, InboxItem } from '@/features/notifications/model/inboxUpdates';
import { GUTTER } from '@/shared/theme/metrics';
import { useNow } from '@/shared/time/useNow';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { buildInboxRows } from '../model/buildInboxRows';
import { useMarkItemRead } from '../model/useMarkRead';
import { InboxFooter } from './InboxFooter';
import { InboxItemRow } from './InboxItemRow';

type Props = { items: InboxItem[]; query: UseInfiniteQueryResult<Inbox> };

export function InboxList({ items, query }: Props): ReactNode {
  const now = useNow();
  const insets = useSafeAreaInsets();
  const markItemRead = useMarkItemRead();
  const refreshControl = useRefreshControl(query.refetch);

  function openItem(item: InboxItem): void {
    markItemRead(item);
    const { href } = describeInboxItem(item);
    // The tabs are already in the stack, and a push would mount them a second time.
    if (href === PACT_LIST_HREF) router.dismissTo(href);
    else router.push(href);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      testID="inbox-list"
      data={buildInboxRows(items)}
      renderItem={({ item: row }) =>
        row.kind === 'date' ? (
          <FeedDateHeading date={row.date} now={now} />
        ) : (
          <InboxItemRow item={row.item} onOpen={openItem} />
        )
      }
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListFooterComponent={<InboxFooter query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom }}
    />
  );
}
