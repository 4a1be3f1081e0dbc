import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnknownInviteState } from '@/features/invites/ui/UnknownInviteState';
import { hasErrorCode } from '@/shared/api/ApiError';
import { t } from '@/shared/i18n/i18n';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { getInviteQuery } from './model/inviteQuery';
import { JoinContent } from './ui/JoinContent';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={26} width="50%" />
    <Skeleton height={36} width="75%" />
    <Skeleton height={44} width="55%" />
    <Skeleton height={190} />
    <Skeleton height={120} />
  </Column>
);

export function JoinScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const query = useQuery(getInviteQuery(code));
  const isUnknown = hasErrorCode(query.error, 'invite_not_found');
  return (
    <Screen header={<Header title={t('join.title')} />}>
      {query.data && !isUnknown ? (
        <JoinContent
          invite={query.data}
          isFresh={query.isFetchedAfterMount}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollContent>
          {isUnknown ? (
            <UnknownInviteState message={t('errors.invite_not_found')} />
          ) : (
            <QueryFallback query={query} skeleton={SKELETON} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
