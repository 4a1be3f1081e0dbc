import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPollBadge, getPollHref, getPollState } from '@/features/polls/model/poll';
import { usePollWithPendingVote } from '@/features/polls/model/useCastVote';
import { VoteButtons } from '@/features/polls/ui/VoteButtons';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { describeDates } from '../model/dayOffDates';

type DayOffRequest = Schemas['DayOffRequest'];

function RequestRow({ request, now }: { request: DayOffRequest; now: Date }): ReactNode {
  const userId = useUserId();
  const state = getPollState(usePollWithPendingVote(request), userId, now);
  const { person, dates, reason } = request;
  const details = [
    describeDates(dates),
    state === 'voted' && t('dayOff.row.voted'),
    getPollBadge(request, now).text,
  ];
  return (
    <Column>
      <ListRow
        leading={<PetAvatar species={person.species} size={40} />}
        title={t(person.id === userId ? 'dayOff.row.own' : 'dayOff.row.friend', {
          name: person.displayName,
          count: dates.length,
        })}
        caption={details.filter(Boolean).join(' · ')}
        onPress={() => router.push(getPollHref(request))}
      />
      {state === 'canVote' && (
        <Column gap="md" style={styles.vote}>
          {reason !== null && <Text>{t('dayOff.row.reason', { reason })}</Text>}
          <VoteButtons poll={request} isCompact />
        </Column>
      )}
    </Column>
  );
}

type Props = { requests: readonly DayOffRequest[]; now: Date };

export function DayOffRequestList({ requests, now }: Props): ReactNode {
  if (requests.length === 0) return null;
  return (
    <RowGroup>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} now={now} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  vote: { paddingHorizontal: 14, paddingBottom: space.md },
});
