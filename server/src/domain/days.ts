import type { LocalDate } from './dates.js';

export const CHECK_IN_STATUSES = ['valid', 'challenged', 'rejected'] as const;
export type CheckInStatus = (typeof CHECK_IN_STATUSES)[number];

export const CHECK_IN_SOURCES = ['manual', 'health', 'arrival'] as const;
export type CheckInSource = (typeof CHECK_IN_SOURCES)[number];

export const OFF_REASONS = ['unscheduled', 'holiday', 'not_member', 'ended', 'excused'] as const;
export type OffReason = (typeof OFF_REASONS)[number];

export const DAY_STATUSES = ['kept', 'missed', 'pending', 'rest', 'off', 'hidden'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

/** The part of a participant's stored day that scoring reads. */
export interface ScorableDay {
  date: LocalDate;
  closesAt: Date;
  offReason: OffReason | null;
  checkIn: { status: CheckInStatus } | null;
}

export function hasClosed(day: ScorableDay, now: Date): boolean {
  return now.getTime() > day.closesAt.getTime();
}

/** A check-in that stands makes an excused date count again. A rejected one does not. */
export function isExcused({ offReason, checkIn }: ScorableDay): boolean {
  return offReason === 'excused' && (checkIn === null || checkIn.status === 'rejected');
}

/** `unkeptStatus` is the status of a due day that can no longer be kept. */
export function getDayStatus(
  day: ScorableDay,
  now: Date,
  unkeptStatus: 'missed' | 'rest',
): DayStatus {
  if (isExcused(day)) return 'off';
  if (day.checkIn) return day.checkIn.status === 'rejected' ? unkeptStatus : 'kept';
  if (day.offReason) return 'off';
  return hasClosed(day, now) ? unkeptStatus : 'pending';
}
