import { parse } from 'date-fns/parse';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { getPactType } from '@/features/pact-types/pactTypes';
import type { Day, Pact } from '@/shared/api/types';

import type { ReminderSetting } from './reminderSettings';

export const TIME_PATTERN = 'HH:mm';

/** The instant within the window of `day` at which the device's clock shows `time`. */
export function findTimeInWindow({ opensAt, closesAt }: Day, time: string): Date | undefined {
  // A window can cross midnight, so the time can be on the date of either end.
  return [closesAt, opensAt]
    .map((boundary) => parse(time, TIME_PATTERN, new Date(boundary)))
    .find((instant) => new Date(opensAt) <= instant && instant < new Date(closesAt));
}

/** A custom time outside the window gives the suggested time, so that no deadline goes unannounced. */
export function getReminderTime(pact: Pact, day: Day, setting: ReminderSetting): Date {
  const customTime = setting.mode === 'custom' ? findTimeInWindow(day, setting.time) : undefined;
  const { reminderLeadMinutes } = getPactType(pact.terms.habit.type);
  return (
    customTime ??
    subMinutes(roundToNearestMinutes(day.targetAt ?? day.closesAt), reminderLeadMinutes)
  );
}

/** The next day of the running round with a window, whether or not it has been kept. */
export function findNextWindow({ round }: Pact, now: Date): Day | undefined {
  return round?.days.find((day) => day.status !== 'off' && new Date(day.closesAt) > now);
}
