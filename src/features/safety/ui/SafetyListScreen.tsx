import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

type Props<Item> = {
  list: 'blockList' | 'reportList';
  query: UseQueryResult<Item[]>;
  skeletonRowHeight: number;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
};

/** The frame of the block list and the report history, with their loading and empty states. */
export function SafetyListScreen<Item>({
  list,
  query,
  skeletonRowHeight,
  getItemKey,
  renderItem,
}: Props<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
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
      {items?.length ? (
        <FlashList
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={<Text tone="neutral">{t(`safety.${list}.introduction`)}</Text>}
          refreshControl={refreshControl}
          tabIndex={0}
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            paddingBottom: insets.bottom + space.lg,
          }}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {items ? (
            <EmptyState
              illustration={list === 'blockList' ? 'friends' : 'shield'}
              title={t(`safety.${list}.emptyTitle`)}
              message={t(`safety.${list}.emptyMessage`)}
            />
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: space.md },
});
