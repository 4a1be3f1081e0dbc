// What every vote has, whatever its subject.
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTimeUntil } from '@/shared/time/format';
import type { PillProps } from '@/shared/ui/Pill';

export type Poll = Schemas['Challenge'] | Schemas['DayOffRequest'];

export type PollKind = 'challenge' | 'dayOff';

export type VoteChoice = Schemas['VoteChoice'];

export type PollState = 'canVote' | 'voted' | 'subject' | 'ineligible' | 'counting' | 'resolved';

export function getPollKind(poll: Poll): PollKind {
  return 'checkIn' in poll ? 'challenge' : 'dayOff';
}

export function getPollHref(poll: Poll): `/vote/${string}` | `/day-off/${string}` {
  return getPollKind(poll) === 'challenge' ? `/vote/${poll.id}` : `/day-off/${poll.id}`;
}

export function getChoiceName(poll: Poll, choice: VoteChoice): string {
  return t(`votes.${getPollKind(poll)}.choices.${choice}`);
}

export function listOpenPolls({
  challenges,
  dayOffRequests,
}: Pick<Schemas['Home'], 'challenges' | 'dayOffRequests'>): Poll[] {
  return [...challenges, ...dayOffRequests];
}

function hasExpired({ closesAt }: Poll, now: Date): boolean {
  return now.getTime() >= Date.parse(closesAt);
}

export function getPollState(poll: Poll, viewerId: string | null, now: Date): PollState {
  if (poll.resolvedAt !== null) return 'resolved';
  if (hasExpired(poll, now)) return 'counting';
  if (poll.person.id === viewerId) return 'subject';
  if (poll.viewerVote !== null) return 'voted';
  return poll.canVote ? 'canVote' : 'ineligible';
}

export function getPollBadge(poll: Poll, now: Date): PillProps {
  if (poll.resolvedAt !== null) {
    return {
      text: t('votes.status.resolved', { date: formatDate(poll.resolvedAt) }),
      icon: 'checkmark-done',
    };
  }
  const text = hasExpired(poll, now)
    ? t('votes.status.counting')
    : t('votes.status.timeLeft', { duration: formatTimeUntil(poll.closesAt, now) });
  return { text, icon: 'time', tone: 'violet' };
}
