import { addDays } from 'date-fns/addDays';

import type { Pact, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import { formatDate, toDateString } from '@/shared/time/format';

type DayOffRequest = Schemas['DayOffRequest'];

type Context = { openRequests: readonly DayOffRequest[]; viewerId: string | null; now: Date };

const MAX_NAMED_DATE_COUNT = 2;

export function findOpenRequest(
  openRequests: readonly DayOffRequest[],
  day: { roundId: string | undefined; userId: string | null | undefined; date: string },
): DayOffRequest | undefined {
  return openRequests.find(
    ({ roundId, person, dates }) =>
      roundId === day.roundId && person.id === day.userId && dates.includes(day.date),
  );
}

/** The viewer's due dates from yesterday on that have no check-in and no open request. */
export function listRequestableDates(
  { state, round }: Pact,
  { openRequests, viewerId, now }: Context,
): string[] {
  if (state !== 'active' || !round) return [];
  const yesterday = toDateString(addDays(now, -1));
  return round.days
    .filter(({ date, offReason, checkIn }) => date >= yesterday && !offReason && !checkIn)
    .map(({ date }) => date)
    .filter(
      (date) => !findOpenRequest(openRequests, { roundId: round.id, userId: viewerId, date }),
    );
}

/** "Tue 19 Jan and Wed 20 Jan", or "5 days from Tue 19 Jan". `dates` is in ascending order. */
export function describeDates(dates: readonly string[]): string {
  const labels = dates.map((date) => formatDate(date));
  if (labels.length <= MAX_NAMED_DATE_COUNT) return formatList(labels);
  return t('dayOff.manyDates', { count: labels.length, date: labels[0] });
}
