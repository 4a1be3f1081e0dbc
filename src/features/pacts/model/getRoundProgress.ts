import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Round } from '@/shared/api/types';

/** `dayNumber` counts from 1, is 0 before the round starts and stops at `dayCount`. */
export function getRoundProgress(round: Round, now: Date): { dayNumber: number; dayCount: number } {
  const startDate = parseISO(round.startDate);
  const dayCount = differenceInCalendarDays(parseISO(round.endDate), startDate) + 1;
  const dayNumber = differenceInCalendarDays(now, startDate) + 1;
  return { dayNumber: Math.min(Math.max(dayNumber, 0), dayCount), dayCount };
}
