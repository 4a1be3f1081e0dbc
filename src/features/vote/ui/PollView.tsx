import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPollState, type Poll } from '@/features/polls/model/poll';
import { usePollWithPendingVote } from '@/features/polls/model/useCastVote';
import { VoteButtons } from '@/features/polls/ui/VoteButtons';
import { useUserId } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { ActionBar } from '@/shared/ui/ActionBar';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { describePoll } from '../model/describePoll';
import { ChallengeSubject } from './ChallengeSubject';
import { DayOffSubject } from './DayOffSubject';
import { PollHeading } from './PollHeading';
import { PollReason } from './PollReason';
import { VoteTally } from './VoteTally';

type Props = { poll: Poll; onRefresh: () => Promise<unknown> };

export function PollView({ poll: cachedPoll, onRefresh }: Props): ReactNode {
  const poll = usePollWithPendingVote(cachedPoll);
  const now = useNow();
  const state = getPollState(poll, useUserId(), now);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <PollHeading poll={poll} now={now} {...describePoll(poll, state)} />
        {'checkIn' in poll ? (
          <ChallengeSubject challenge={poll} />
        ) : (
          <DayOffSubject request={poll} />
        )}
        <PollReason poll={poll} />
        <VoteTally poll={poll} />
      </ScrollContent>
      {state === 'canVote' ? (
        <BottomPanel>
          <VoteButtons poll={poll} />
        </BottomPanel>
      ) : (
        <ActionBar
          primary={{
            title: t('pactDetail.openPact'),
            variant: 'outlined',
            onPress: () => router.dismissTo(`/pact/${poll.pact.id}`),
          }}
        />
      )}
    </>
  );
}
