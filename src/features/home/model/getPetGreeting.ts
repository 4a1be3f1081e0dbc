import { getDayOfYear } from 'date-fns/getDayOfYear';
import { subDays } from 'date-fns/subDays';

import { getDayState } from '@/features/pacts/model/dayState';
import { isPetAsleep } from '@/features/pet/model/isPetAsleep';
import { getRunningAdventure, isPostcardWaiting } from '@/features/pet/model/petSummary';
import { selectLine } from '@/features/pet/model/selectLine';
import type { Home, Pact } from '@/shared/api/types';
import type { Expression } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';

import { groupHomePacts, type DuePact } from './groupHomePacts';

const EXPRESSIONS = {
  adventure: 'happy',
  asleep: 'sleepy',
  missed: 'caring',
  postcard: 'happy',
  noPacts: 'happy',
  oneLeft: 'happy',
  friendFirst: 'happy',
  open: 'idle',
  allKept: 'happy',
  idle: 'idle',
} as const satisfies Record<string, Expression>;

type Situation = keyof typeof EXPRESSIONS;

/** `count` is the number of reactions so far, and `cause` is null once the latest has ended. */
export type PetReaction = { cause: 'tap' | 'checkIn' | null; count: number };

type Context = { home: Home; name: string; now: Date; reaction: PetReaction };

type PetGreeting = { text: string; expression: Expression };

function getSalutation(hour: number): string {
  if (hour < 12) return t('home.salutation.morning');
  return t(hour < 18 ? 'home.salutation.afternoon' : 'home.salutation.evening');
}

function findFriendWhoKept(duePacts: readonly DuePact[]): string | undefined {
  return duePacts
    .filter(({ state }) => state === 'open')
    .flatMap(({ pact, day }) => pact.members.filter((member) => member.lastKeptDate === day.date))
    .at(0)?.displayName;
}

function hasMissSinceYesterday(pact: Pact, now: Date): boolean {
  const yesterday = toDateString(subDays(now, 1));
  const days = pact.round?.days ?? [];
  return days.some((day) => day.date >= yesterday && getDayState(pact, day, now) === 'missed');
}

function getSituation({ pet, pacts }: Home, duePacts: readonly DuePact[], now: Date): Situation {
  const openCount = duePacts.filter(({ state }) => state === 'open').length;
  const keptCount = duePacts.filter(({ state }) => state === 'kept').length;

  if (getRunningAdventure(pet, now)) return 'adventure';
  if (isPetAsleep(pet, pacts, now)) return 'asleep';
  if (keptCount === 0 && pacts.some((pact) => hasMissSinceYesterday(pact, now))) return 'missed';
  if (isPostcardWaiting(pet, now)) return 'postcard';
  if (pacts.length === 0) return 'noPacts';
  if (openCount === 1 && keptCount > 0 && keptCount === duePacts.length - 1) return 'oneLeft';
  if (openCount > 0) return findFriendWhoKept(duePacts) ? 'friendFirst' : 'open';
  if (duePacts.some(({ state }) => state === 'missed')) return 'missed';
  return keptCount > 0 && keptCount === duePacts.length ? 'allKept' : 'idle';
}

/** The line changes with the date and after each reaction, and not between renders. */
export function getPetGreeting({ home, name, now, reaction }: Context): PetGreeting {
  const { duePacts } = groupHomePacts(home.pacts, now);
  const situation = getSituation(home, duePacts, now);
  const lines = t(`petGreetings.${reaction.cause ?? situation}.${home.pet.personality}`, {
    returnObjects: true,
    name,
    salutation: getSalutation(now.getHours()),
    friend: findFriendWhoKept(duePacts),
  });
  return {
    text: selectLine(lines, getDayOfYear(now) + reaction.count),
    expression: reaction.cause ? 'happy' : EXPRESSIONS[situation],
  };
}
