import { compareAsc } from 'date-fns/compareAsc';

import { listCheckInReminders } from './listCheckInReminders';
import { listReviewReminders } from './listReviewReminders';
import type { Reminder, ReminderInput, ReminderSource } from './Reminder';

/** iOS keeps no more pending local notifications than this. */
const MAX_PENDING_COUNT = 64;

/** To add a kind of reminder, add its source here. */
const SOURCES: ReminderSource[] = [listCheckInReminders, listReviewReminders];

/** Both lists are sorted soonest first. */
export type ReminderPlan = { due: Reminder[]; pending: Reminder[] };

export function planReminders(input: ReminderInput, now: Date): ReminderPlan {
  const reminders = SOURCES.flatMap((listReminders) => listReminders(input, now))
    .filter(({ expiresAt }) => expiresAt >= now)
    .sort((first, second) => compareAsc(first.fireAt, second.fireAt));
  return {
    due: reminders.filter(({ fireAt }) => fireAt <= now),
    pending: reminders.filter(({ fireAt }) => fireAt > now).slice(0, MAX_PENDING_COUNT),
  };
}
