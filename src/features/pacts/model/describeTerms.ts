import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';

import { getPactType } from '@/features/pact-types/pactTypes';
import type { Schemas, Terms } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import { getFlagEmoji } from '@/shared/text/getFlagEmoji';
import { formatDate, formatTimeZoneCity } from '@/shared/time/format';
import type { Fact } from '@/shared/ui/FactList';

/** The API's weekday numbers, where 0 is Sunday, in display order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** Formats an API weekday number with a date-fns pattern. */
export function formatWeekdayNumber(weekday: number, pattern: string): string {
  return format(setDay(0, weekday), pattern);
}

export function describeDays({ habit, days }: Pick<Terms, 'habit' | 'days'>): string {
  const orderedDays = WEEKDAYS_FROM_MONDAY.filter((weekday) => days.includes(weekday));
  const signature = orderedDays.join('');
  if (signature === '1234560') {
    return t(getPactType(habit.type).hasRestDays ? 'pacts.days.anyDay' : 'pacts.days.everyDay');
  }
  if (signature === '12345') return t('pacts.days.weekdays');
  if (signature === '60') return t('pacts.days.weekends');
  return orderedDays.map((weekday) => formatWeekdayNumber(weekday, 'EEE')).join(', ');
}

/** What to do and when. */
export function getScheduleFacts({ habit, days, holidayRegion }: Terms): Fact[] {
  const facts: Fact[] = [
    ...getPactType(habit.type).getFacts(habit),
    { icon: 'calendar-outline', name: t('pacts.facts.days'), value: describeDays({ habit, days }) },
  ];
  if (holidayRegion !== null) {
    const value = t('pacts.facts.holidaysOff', { flag: getFlagEmoji(holidayRegion) });
    facts.push({ icon: 'cafe-outline', name: t('pacts.facts.holidays'), value });
  }
  return facts;
}

/** How long and with how many. */
export function getSizeFacts({ roundDays, maxMembers }: Terms): Fact[] {
  return [
    {
      icon: 'flag-outline',
      name: t('pacts.facts.round'),
      value: t('pacts.facts.roundDays', { count: roundDays }),
    },
    {
      icon: 'people-outline',
      name: t('pacts.facts.members'),
      value: t('pacts.facts.maxMembers', { maxMembers }),
    },
  ];
}

export function getStakesFact({ stakes }: Terms): Fact {
  if (!stakes) {
    const value = t('pacts.facts.braggingRights');
    return { icon: 'trophy-outline', name: t('pacts.facts.playingFor'), value };
  }
  const { text, amountNote } = stakes;
  const value = amountNote ? t('pacts.facts.forfeitWithAmount', { text, amountNote }) : text;
  return { icon: 'restaurant-outline', name: t('pacts.facts.forfeit'), value };
}

export function getAllFacts(terms: Terms): Fact[] {
  return [...getScheduleFacts(terms), ...getSizeFacts(terms), getStakesFact(terms)];
}

/** The sentences that every invitee and member reads. `timeZone` is the pact's fixed zone, if any. */
export function getRuleSentences(
  terms: Terms,
  timeZone: string | null,
  holidays: readonly Schemas['Holiday'][],
): string[] {
  const rules = getPactType(terms.habit.type).getRules(terms.habit);
  if (timeZone) rules.push(t('pacts.rules.fixedTimeZone', { city: formatTimeZoneCity(timeZone) }));
  if (holidays.length > 0) {
    const names = holidays.map(({ name, date }) =>
      t('pacts.rules.holiday', { name, date: formatDate(date) }),
    );
    rules.push(t('pacts.rules.holidays', { holidays: formatList(names) }));
  }
  rules.push(t('pacts.rules.dayOff'));
  rules.push(t(terms.stakes ? 'pacts.rules.stakes' : 'pacts.rules.noStakes'));
  return rules;
}
