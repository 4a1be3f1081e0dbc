import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FeedRow } from '@/features/feed/model/buildFeedRows';
import { useFeed } from '@/features/feed/model/useFeed';
import { FeedDateHeading } from '@/features/feed/ui/FeedDateHeading';
import { FeedFooter } from '@/features/feed/ui/FeedFooter';
import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import type { DetailSheet } from '../model/DetailSheet';
import { getFeedEntryState } from '../model/getFeedEntryState';
import { isParticipating } from '../model/pactPredicates';
import { DetailSheetHost } from './DetailSheetHost';
import { PactActionBar } from './PactActionBar';
import { PactFeedEntry } from './PactFeedEntry';
import { PactOverview } from './PactOverview';

type Props = {
  pact: Pact;
  detail: PactDetail | undefined;
  detailQuery: UseQueryResult<PactDetail>;
};

/** The scroll offset at which the large title has left the screen. */
const TITLE_SCROLL_OFFSET = 68;

export function PactDetailView({ pact, detail, detailQuery }: Props): ReactNode {
  const now = useNow();
  const viewerId = useUserId();
  const deviceTimeZone = useAdapters().locale.getTimeZone();
  const feed = useFeed(pact);
  const refreshControl = useRefreshControl(() => invalidatePact(pact.id));
  const [sheet, setSheet] = useState<DetailSheet | null>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  // While neither has loaded, the overview's fallback stands for the feed too.
  const isFeedShown = feed.hasFeed && Boolean(detail ?? feed.query.data ?? feed.rows[0]);

  function renderRow({ item: row }: { item: FeedRow }): ReactElement {
    if (row.kind === 'date') return <FeedDateHeading date={row.date} now={now} />;
    const state = getFeedEntryState(row, { pact, detail, viewerId, now, deviceTimeZone });
    return <PactFeedEntry {...state} onOpenSheet={setSheet} />;
  }

  return (
    <Screen
      header={
        <Header title={isTitleHidden ? pact.terms.title : undefined}>
          {isParticipating(pact) && (
            <IconButton
              icon="share-outline"
              label={t('pactDetail.share')}
              onPress={() => router.push(`/pact/${pact.id}/invite`)}
            />
          )}
          {pact.membership === 'active' && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('managePact.title')}
              onPress={() => router.push(`/pact/${pact.id}/manage`)}
            />
          )}
        </Header>
      }
      footer={<PactActionBar pact={pact} now={now} />}
    >
      <FlashList
        testID="pact-detail-list"
        // A pending member's view has no control, so a hardware keyboard needs the list to take focus.
        tabIndex={0}
        data={feed.rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        ListHeaderComponent={
          <Column gap="md">
            <PactOverview
              pact={pact}
              detail={detail}
              detailQuery={detailQuery}
              now={now}
              onOpenSheet={setSheet}
            />
            {isFeedShown && <Section title={t(`pactTypes.${pact.terms.habit.type}.feedTitle`)} />}
          </Column>
        }
        ListFooterComponent={isFeedShown ? <FeedFooter feed={feed} /> : null}
        onEndReached={feed.loadNextPage}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        // Anchoring to a feed row would scroll the overview away when a check-in arrives above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {sheet && (
        <DetailSheetHost sheet={sheet} pact={pact} detail={detail} now={now} onChange={setSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: space.xl },
});
