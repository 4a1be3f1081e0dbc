import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { PollKind } from '@/features/polls/model/poll';
import { isRefusal } from '@/shared/api/ApiError';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { usePoll } from './model/usePoll';
import { PollView } from './ui/PollView';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={25} width="60%" />
    <Skeleton height={56} width="80%" />
    <Skeleton height={104} />
    <Skeleton height={60} width="75%" />
    <Skeleton height={170} />
  </Column>
);

function VoteScreen({ kind }: { kind: PollKind }): ReactNode {
  const { pollId } = useLocalSearchParams<{ pollId: string }>();
  const { query, poll } = usePoll(kind, pollId);

  return (
    <Screen header={<Header title={t('votes.title')} />}>
      {poll ? (
        <PollView poll={poll} onRefresh={query.refetch} />
      ) : (
        <ScrollContent>
          {isRefusal(query.error) ? (
            <EmptyState
              illustration="ballot"
              title={t('votes.unavailable.title')}
              message={t('votes.unavailable.message')}
              action={{ title: t('common.done'), onPress: navigateBack }}
            />
          ) : (
            <QueryFallback query={query} skeleton={SKELETON} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

export function ChallengeVoteScreen(): ReactNode {
  return <VoteScreen kind="challenge" />;
}

export function DayOffVoteScreen(): ReactNode {
  return <VoteScreen kind="dayOff" />;
}
