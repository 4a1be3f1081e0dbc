import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';

import type { Round } from '@/shared/api/types';

/** `dayNumber` counts from 1, is 0 before the round starts and stops when it ends. */
export function getRoundProgress(round: Round, now: Date): { dayNumber: number; dayCount: number } {
  const startDate = parseISO(round.startDate);
  const dayCount = differenceInCalendarDays(parseISO(round.endDate), startDate) + 1;
  const dayNumber = differenceInCalendarDays(min([now, round.endsAt]), startDate) + 1;
  return { dayNumber: Math.min(Math.max(dayNumber, 0), dayCount), dayCount };
}
