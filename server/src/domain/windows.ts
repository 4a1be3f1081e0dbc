import {
  addMilliseconds,
  getEndOfDate,
  getInstant,
  getStartOfDate,
  MINUTE_MS,
  type LocalDate,
  type LocalTime,
} from './dates.js';

export interface Window {
  opensAt: Date;
  /** The last accepted instant. */
  closesAt: Date;
  /** The set time, if the habit has one. */
  targetAt: Date | null;
}

export type WindowRule = (date: LocalDate, timeZone: string) => Window;

export const getAllDayWindow: WindowRule = (date, timeZone) => ({
  opensAt: getStartOfDate(date, timeZone),
  closesAt: getEndOfDate(date, timeZone),
  targetAt: null,
});

/** The window can cross midnight, and belongs to the date of the set time. */
export function createSetTimeWindowRule(
  time: LocalTime,
  margins: { minutesBefore: number; minutesAfter: number },
): WindowRule {
  return (date, timeZone) => {
    const targetAt = getInstant(date, time, timeZone);
    return {
      opensAt: addMilliseconds(targetAt, -margins.minutesBefore * MINUTE_MS),
      closesAt: addMilliseconds(targetAt, margins.minutesAfter * MINUTE_MS),
      targetAt,
    };
  };
}
