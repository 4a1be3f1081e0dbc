import type { Expression } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';

import type { DuePact } from './groupHomePacts';

type Situation = { name: string; hasPacts: boolean; duePacts: readonly DuePact[]; now: Date };

export type PetGreeting = { text: string; expression: Expression };

function getSalutation(hour: number): string {
  if (hour < 12) return t('home.salutation.morning');
  return t(hour < 18 ? 'home.salutation.afternoon' : 'home.salutation.evening');
}

function findFriendWhoKept(openPacts: readonly DuePact[]): string | undefined {
  return openPacts
    .flatMap(({ pact, day }) => pact.members.filter((member) => member.lastKeptDate === day.date))
    .at(0)?.displayName;
}

export function getPetGreeting({ name, hasPacts, duePacts, now }: Situation): PetGreeting {
  const hour = now.getHours();
  const values = { name, salutation: getSalutation(hour) };
  const openPacts = duePacts.filter(({ state }) => state === 'open');
  const keptCount = duePacts.filter(({ state }) => state === 'kept').length;

  if (!hasPacts) return { text: t('home.greeting.noPacts', values), expression: 'happy' };
  if (openPacts.length === 1 && keptCount > 0 && keptCount === duePacts.length - 1) {
    return { text: t('home.greeting.oneLeft'), expression: 'happy' };
  }
  if (openPacts.length > 0) {
    const friend = findFriendWhoKept(openPacts);
    return friend
      ? { text: t('home.greeting.friendFirst', { ...values, friend }), expression: 'happy' }
      : { text: t('home.greeting.open', values), expression: 'idle' };
  }
  if (hour >= 22 || hour < 5) {
    return { text: t('home.greeting.asleep', values), expression: 'sleepy' };
  }
  if (duePacts.some(({ state }) => state === 'missed')) {
    return { text: t('home.greeting.missed'), expression: 'caring' };
  }
  if (keptCount > 0 && keptCount === duePacts.length) {
    return { text: t('home.greeting.allKept'), expression: 'happy' };
  }
  return { text: t('home.greeting.idle', values), expression: 'idle' };
}
