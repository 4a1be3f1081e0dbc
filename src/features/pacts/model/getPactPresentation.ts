import { addDays } from 'date-fns/addDays';

import { LIMITS } from '@/shared/api/limits.gen';
import type { Day, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTime, formatTimeUntil, toDateString } from '@/shared/time/format';
import type { PillProps } from '@/shared/ui/Pill';

import { findCurrentDay, getDayState, type DayState } from './dayState';
import { getHealthRule } from './getHealthRule';

export type PactAction =
  'cancelRequest' | 'invite' | 'startRound' | 'checkIn' | 'lateCheckIn' | 'viewRecap';

type PactPresentation = {
  badge: PillProps;
  /** The main thing the viewer can do now. */
  action: PactAction | null;
  secondaryAction: PactAction | null;
  /** The viewer's day, when the running round has one due now. */
  today: { day: Day; state: DayState } | null;
};

type ViewerRound = NonNullable<Pact['round']>;

const URGENT_TIME_LEFT_MS = 2 * 60 * 60 * 1000;

function buildPresentation(
  badge: PillProps,
  action: PactAction | null = null,
  secondaryAction: PactAction | null = null,
): PactPresentation {
  return { badge, action, secondaryAction, today: null };
}

function getDayBadge(day: Day, state: DayState, now: Date): PillProps {
  switch (state) {
    case 'upcoming':
      return { text: t('pacts.badge.opensAt', { time: formatTime(day.opensAt) }), icon: 'time' };
    case 'open':
      return {
        text: t('pacts.badge.timeLeft', { duration: formatTimeUntil(day.closesAt, now) }),
        tone:
          Date.parse(day.closesAt) - now.getTime() <= URGENT_TIME_LEFT_MS ? 'warning' : 'neutral',
        icon: 'time',
      };
    case 'kept':
      return {
        text: t('pacts.badge.keptAt', { time: formatTime(day.checkIn?.checkedInAt ?? now) }),
        tone: 'success',
        icon: 'checkmark',
      };
    case 'missed':
    case 'hidden':
      return { text: t('pacts.badge.missed'), icon: 'moon' };
    case 'excused':
      return { text: t('pacts.badge.excused'), tone: 'teal', icon: 'bed' };
    case 'rest':
    case 'off':
      return { text: day.holidayName ?? t('pacts.badge.dayOff'), icon: 'cafe' };
  }
}

/** After the deadline, health data with its own time can still prove a day that has no check-in. */
function getDayAction(pact: Pact, day: Day, state: DayState): PactAction | null {
  if (state === 'open') return 'checkIn';
  const isRecoverable =
    pact.round?.hasHealthCheckIns && getHealthRule(pact.terms.habit)?.isRetroactive;
  return state === 'missed' && day.checkIn === null && isRecoverable ? 'lateCheckIn' : null;
}

function presentRunningRound(pact: Pact, round: ViewerRound, now: Date): PactPresentation {
  const day = findCurrentDay(round.days, now);
  if (day && day.offReason !== 'not_member') {
    const state = getDayState(pact, day, now);
    return {
      ...buildPresentation(getDayBadge(day, state, now), getDayAction(pact, day, state), 'invite'),
      today: day.status === 'off' ? null : { day, state },
    };
  }

  const firstDay = round.days.find((each) => getDayState(pact, each, now) === 'upcoming');
  if (!firstDay) return buildPresentation({ text: t('pacts.badge.finishing'), icon: 'hourglass' });
  const text =
    firstDay.date === toDateString(addDays(now, 1))
      ? t('pacts.badge.startsTomorrow')
      : t('pacts.badge.startsOn', { date: formatDate(firstDay.date) });
  return buildPresentation({ text, tone: 'info', icon: 'flag' }, null, 'invite');
}

function presentRound(pact: Pact, round: ViewerRound, now: Date): PactPresentation {
  const ownerAction = pact.isOwner ? 'startRound' : null;
  switch (round.state) {
    case 'active':
      return presentRunningRound(pact, round, now);
    case 'voting':
      return buildPresentation(
        { text: t('pacts.badge.voting'), tone: 'violet' },
        'viewRecap',
        ownerAction,
      );
    case 'recap':
      return buildPresentation(
        { text: t('pacts.badge.recap'), tone: 'brand' },
        'viewRecap',
        ownerAction,
      );
    case 'closed': {
      const badge = { text: t('pacts.badge.betweenRounds') };
      return ownerAction
        ? buildPresentation(badge, ownerAction, 'viewRecap')
        : buildPresentation(badge, 'viewRecap');
    }
  }
}

function presentRecruiting(pact: Pact): PactPresentation {
  if (!pact.isOwner) {
    return buildPresentation(
      { text: t('pacts.badge.waitingForStart'), tone: 'info' },
      null,
      'invite',
    );
  }
  return pact.memberCount < LIMITS.minMembers
    ? buildPresentation({ text: t('pacts.badge.needsFriends'), tone: 'info' }, 'invite')
    : buildPresentation(
        { text: t('pacts.badge.readyToStart'), tone: 'success' },
        'startRound',
        'invite',
      );
}

/** The one status policy: every card and action bar renders its result. */
export function getPactPresentation(pact: Pact, now: Date): PactPresentation {
  if (pact.membership === 'requested') {
    return buildPresentation(
      { text: t('pacts.badge.requested'), tone: 'warning' },
      'cancelRequest',
    );
  }
  switch (pact.state) {
    case 'recruiting':
    case 'active':
      return pact.round ? presentRound(pact, pact.round, now) : presentRecruiting(pact);
    case 'ended':
    case 'archived':
      return buildPresentation({ text: t(`pacts.badge.${pact.state}`) }, pact.round && 'viewRecap');
  }
}
