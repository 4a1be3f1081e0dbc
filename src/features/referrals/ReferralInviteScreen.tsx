import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UnknownInviteState } from '@/features/invites/ui/UnknownInviteState';
import { hasErrorCode } from '@/shared/api/ApiError';
import { t } from '@/shared/i18n/i18n';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { getReferralInviteQuery } from './model/referralQueries';
import { ReferralInviteView } from './ui/ReferralInviteView';

const SKELETON = (
  <Column gap="xl">
    <Skeleton height={220} />
    <Skeleton height={96} />
  </Column>
);

/** A friend's personal invite, opened from its link or its code. */
export function ReferralInviteScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useQuery(getReferralInviteQuery(code));
  const isLoading = !query.data && !query.error;

  function renderContent(): ReactNode {
    if (hasErrorCode(query.error, 'referral_not_found')) {
      return (
        <ScrollContent>
          <UnknownInviteState message={t('errors.referral_not_found')} />
        </ScrollContent>
      );
    }
    if (query.data) return <ReferralInviteView invite={query.data} />;
    return (
      <ScrollContent contentContainerStyle={styles.centered}>
        <QueryFallback query={query} skeleton={SKELETON} />
      </ScrollContent>
    );
  }

  return (
    <Screen hasGradient={!isLoading} header={<Header navigation="close" title={t('join.title')} />}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
