import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePactList } from '@/features/check-ins/model/useQueuedViews';
import { FirstPactPrompt } from '@/features/pacts/ui/FirstPactPrompt';
import { NewPactButton } from '@/features/pacts/ui/NewPactButton';
import { PactCard } from '@/features/pacts/ui/PactCard';
import { PactCardSkeletons } from '@/features/pacts/ui/PactCardSkeletons';
import { TreatBanner } from '@/features/treats/ui/TreatBanner';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { FLOATING_BUTTON_CLEARANCE } from '@/shared/ui/FloatingButton';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { groupPactList } from './model/groupPactList';

type PactListProps = { pacts: readonly Pact[]; onRefresh: () => Promise<unknown> };

function PactList({ pacts, onRefresh }: PactListProps): ReactNode {
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <>
      <FlashList
        data={groupPactList(pacts)}
        keyExtractor={(item) => (item.kind === 'heading' ? item.group : item.pact.id)}
        getItemType={(item) => item.kind}
        ListHeaderComponent={<TreatBanner style={styles.item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.kind === 'heading' ? (
              <Section title={t(`pacts.list.${item.group}`)} />
            ) : (
              <PactCard pact={item.pact} now={now} />
            )}
          </View>
        )}
      />
      <NewPactButton />
    </>
  );
}

export function PactListScreen(): ReactNode {
  const query = usePactList();
  const pacts = query.data;
  const hasPacts = pacts !== undefined && pacts.length > 0;

  return (
    <Screen
      header={
        <Header navigation="none" title={t('pacts.list.title')}>
          {hasPacts && (
            <Button
              title={t('pacts.empty.enterCode')}
              icon="ticket-outline"
              variant="plain"
              size="medium"
              onPress={() => router.push('/enter-code')}
            />
          )}
        </Header>
      }
    >
      {hasPacts ? (
        <PactList pacts={pacts} onRefresh={query.refetch} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <TreatBanner />
          {pacts ? (
            <FirstPactPrompt />
          ) : (
            <QueryFallback query={query} skeleton={<PactCardSkeletons />} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingBottom: space.md },
});
