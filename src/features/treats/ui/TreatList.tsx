import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import type { Treat } from '../api/treatsApi';
import { groupTreats } from '../model/groupTreats';
import { useTreatMarks } from '../model/useTreatMarks';
import { TreatCard } from './TreatCard';

type Props = { treats: Treat[]; query: UseInfiniteQueryResult<Treat[]> };

function LoadMoreFooter({ query }: Pick<Props, 'query'>): ReactNode {
  const isOffline = useIsOffline();
  if (!query.hasNextPage) return null;
  return (
    <Column gap="md">
      {query.isFetchNextPageError && (
        <Notice icon="time-outline" text={t('treats.loadMoreFailed')} />
      )}
      <Button
        title={t('treats.loadMore')}
        variant="plain"
        isDisabled={isOffline}
        isLoading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </Column>
  );
}

export function TreatList({ treats, query }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const { markedTreats, toggleDone } = useTreatMarks(treats);
  const isSettled = markedTreats.every(({ doneAt }) => doneAt !== null);

  return (
    <FlashList
      data={groupTreats(markedTreats)}
      keyExtractor={(row) => (row.kind === 'heading' ? row.group : row.treat.id)}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.kind === 'treat' ? (
            <TreatCard treat={row.treat} onToggleDone={toggleDone} />
          ) : (
            <Column gap="xs">
              <Section title={t(`treats.groups.${row.group}`)} />
              {row.group === 'owing' && <Text tone="neutral">{t('treats.owingHint')}</Text>}
            </Column>
          )}
        </View>
      )}
      ListHeaderComponent={
        isSettled ? (
          <View style={styles.row}>
            <Notice icon="sparkles" tone="success" text={t('treats.allSettled')} />
          </View>
        ) : null
      }
      ListFooterComponent={
        <Column gap="md" style={styles.row}>
          <LoadMoreFooter query={query} />
          <Text variant="caption" tone="neutral" align="center">
            {t('treats.noMoney')}
          </Text>
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.md },
});
