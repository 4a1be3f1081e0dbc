import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FeedEntry } from '@/features/feed/ui/FeedEntry';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { formatDate } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Card } from '@/shared/ui/Card';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { describeChallenge } from '../model/describeChallenge';
import { getPollState } from '../model/poll';
import { useCastVote } from '../model/useChallenge';
import { PollHeading } from './PollHeading';
import { PollReason } from './PollReason';
import { VoteButtons } from './VoteButtons';
import { VoteTally } from './VoteTally';

type Props = { challenge: Schemas['Challenge']; onRefresh: () => Promise<unknown> };

export function ChallengeView({ challenge, onRefresh }: Props): ReactNode {
  const now = useNow();
  const state = getPollState(challenge, useUserId(), now);
  const { mutate, isPending, variables } = useCastVote(challenge);
  const { checkIn, person, pact } = challenge;
  const choiceNames = t('votes.challenge.choices', { returnObjects: true });

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <PollHeading poll={challenge} now={now} {...describeChallenge(challenge, state)} />
        <Card style={styles.checkIn}>
          <Column>
            <Text variant="captionStrong" tone="neutral">
              {formatDate(checkIn.date, 'EEEE d MMMM')}
            </Text>
            <FeedEntry checkIn={checkIn} person={person} habit={pact.habit} />
          </Column>
        </Card>
        <PollReason poll={challenge} />
        <VoteTally poll={challenge} choiceNames={choiceNames} />
      </ScrollContent>
      {state === 'canVote' ? (
        <VoteButtons
          choiceNames={choiceNames}
          consequences={t('votes.challenge.consequences', { returnObjects: true })}
          pendingChoice={isPending ? variables : null}
          onVote={mutate}
        />
      ) : (
        <ActionBar
          primary={{
            title: t('pactDetail.openPact'),
            variant: 'outlined',
            onPress: () => router.dismissTo(`/pact/${pact.id}`),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkIn: { paddingTop: space.md, paddingBottom: space.sm },
});
