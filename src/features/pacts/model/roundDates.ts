import type { Round } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

/** The round's `endDate`, or the earlier date on which its pact was ended. */
export function getLastDate({ endDate, endsAt }: Round): string {
  const endingDate = toDateString(new Date(endsAt));
  return endingDate < endDate ? endingDate : endDate;
}

/** The first and last date. Both are the last for a round that was ended before it began. */
export function getDateRange(round: Round): [startDate: string, lastDate: string] {
  const lastDate = getLastDate(round);
  return [lastDate < round.startDate ? lastDate : round.startDate, lastDate];
}
