import type { Miss } from '@/features/misses/api/missesApi';
import { findWeek } from '@/features/pact-types/workout/weeks';
import type { Cheer, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import {
  formatClockTime,
  formatDate,
  formatTimeZoneCity,
  formatWeekday,
} from '@/shared/time/format';
import type { Fact } from '@/shared/ui/FactList';

/** The misses that share one notice: same round and same kind. `dates` is in ascending order. */
export type MissGroup = Pick<Miss, 'pact' | 'roundId' | 'kind' | 'missCount'> & {
  key: string;
  dates: string[];
};

const MAX_NAMED_DAY_COUNT = 3;

export function groupMisses(misses: readonly Miss[]): MissGroup[] {
  const groups = new Map<string, MissGroup>();
  for (const { pact, roundId, kind, date, missCount } of misses) {
    const key = `${roundId}/${kind}`;
    const group = groups.get(key) ?? { key, pact, roundId, kind, dates: [], missCount: 0 };
    const dates = [...group.dates, date].sort();
    groups.set(key, { ...group, dates, missCount: group.missCount + missCount });
  }
  return [...groups.values()];
}

/** The messages on all of `misses`, oldest first. */
export function mergeMessages(misses: readonly Miss[]): Cheer[] {
  return misses
    .flatMap(({ messages }) => messages)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function describeMissGroup({ pact: { title }, kind, dates, missCount }: MissGroup): string {
  if (kind === 'weekly_shortfall') {
    return t('missedDay.notice.weekly_shortfall', { title, count: missCount });
  }
  const days =
    dates.length > MAX_NAMED_DAY_COUNT
      ? t('missedDay.manyDays', { count: dates.length })
      : formatList(dates.map(formatWeekday));
  return t(`missedDay.notice.${kind}`, { title, days });
}

/** The week, or the windows and zones, that applied. Only a pact's latest round carries them. */
export function getMissFacts({ roundId, kind, dates }: MissGroup, pact: Pact | undefined): Fact[] {
  if (pact?.round?.id !== roundId) return [];
  const { days, weeks } = pact.round;

  if (kind === 'weekly_shortfall') {
    return dates.flatMap((date): Fact[] => {
      const week = findWeek(weeks, date);
      if (!week) return [];
      const start = formatDate(week.startDate, 'd MMM');
      const name = t('missedDay.week', { start, end: formatDate(week.endDate, 'd MMM') });
      return [{ icon: 'barbell-outline', name, value: t('missedDay.workouts', week) }];
    });
  }

  const missedDays = days.filter(({ date }) => dates.includes(date));
  const cities = [...new Set(missedDays.map(({ timeZone }) => formatTimeZoneCity(timeZone)))];
  const zone = t('missedDay.zoneValue', { city: formatList(cities) });
  return [
    ...missedDays.map(({ date, opensLabel, closesLabel }): Fact => ({
      icon: 'time-outline',
      name: formatDate(date),
      value: t('missedDay.windowValue', {
        opens: formatClockTime(opensLabel),
        closes: formatClockTime(closesLabel),
      }),
    })),
    { icon: 'globe-outline', name: t('missedDay.zone'), value: zone },
  ];
}
