import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import { isRefusal } from '@/shared/api/ApiError';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { radius, space } from '@/shared/theme/metrics';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { useHelpDeliveries } from './model/helpDelivery';
import { getHelpRequestQuery } from './model/helpQueries';
import { AnswerView } from './ui/AnswerView';
import { HoldOnView } from './ui/HoldOnView';

function HelpSkeleton(): ReactNode {
  return (
    <Column gap="lg" style={styles.skeleton}>
      <Skeleton height={180} width={180} borderRadius={radius.full} />
      <Skeleton height={32} width="65%" />
      <Skeleton height={20} width="80%" />
      <Skeleton height={72} width="100%" />
    </Column>
  );
}

export function HelpScreen(): ReactNode {
  const { helpRequestId } = useLocalSearchParams<{ helpRequestId: string }>();
  const userId = useUserId();
  const delivery = useHelpDeliveries().find(({ request }) => request.id === helpRequestId);
  const query = useQuery({
    ...getHelpRequestQuery(helpRequestId),
    enabled: !delivery || delivery.status === 'success',
  });
  const isUnavailable = isRefusal(query.error);
  const request = isUnavailable ? undefined : (query.data ?? delivery?.request);

  if (request?.person.id === userId) {
    return <HoldOnView request={request} delivery={query.data ? undefined : delivery} />;
  }
  if (request) return <AnswerView request={request} />;
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        {isUnavailable ? (
          <EmptyState
            illustration="search"
            title={t('help.unavailableTitle')}
            message={t('help.unavailableMessage')}
            action={{ title: t('help.goBack'), variant: 'tinted', onPress: navigateBack }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<HelpSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', paddingTop: space.sm },
});
