import { addDays, type LocalDate } from './dates.js';
import type { ScorableDay } from './days.js';
import { ApiError } from './errors.js';
import type { VoteChoice } from './polls.js';

export const DAY_OFF_OUTCOMES = ['open', 'approved', 'declined'] as const;

/** The vote asks whether to excuse the dates. */
export function getDayOffOutcome(result: VoteChoice | null): (typeof DAY_OFF_OUTCOMES)[number] {
  if (result === null) return 'open';
  return result === 'yes' ? 'approved' : 'declined';
}

interface Requester {
  today: LocalDate;
  /** The requester's days in the round. */
  days: ScorableDay[];
  /** The dates of the requester's open requests. */
  requestedDates: LocalDate[];
}

export function assertRequestableDate(date: LocalDate, requester: Requester): void {
  const options = { field: 'dates' };
  const day = requester.days.find((candidate) => candidate.date === date);
  if (!day || day.offReason) {
    throw new ApiError('day_off_not_due', `dates: no check-in is due on ${date}`, options);
  }
  if (date < addDays(requester.today, -1)) {
    throw new ApiError('day_off_too_late', `dates: ${date} is before yesterday`, options);
  }
  if (day.checkIn) {
    throw new ApiError('day_off_checked_in', `dates: ${date} has a check-in`, options);
  }
  if (requester.requestedDates.includes(date)) {
    throw new ApiError('day_off_pending', `dates: ${date} is in an open request`, options);
  }
}
