import { findWeek, isTargetMet } from '@/features/pact-types/workout/weeks';
import type { Day, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTimeUntil } from '@/shared/time/format';

import type { Reminder, ReminderInput } from './Reminder';
import { getReminderSetting, type ReminderSetting } from './reminderSettings';
import { getReminderTime } from './reminderTimes';

function listOutstandingDays({ state, round }: Pact): Day[] {
  if (state !== 'active' || round?.state !== 'active') return [];
  return round.days.filter((day) => {
    const week = findWeek(round.weeks, day.date);
    return day.status === 'pending' && !(week && isTargetMet(week));
  });
}

function createReminder(pact: Pact, day: Day, setting: ReminderSetting): Reminder {
  const fireAt = getReminderTime(pact, day, setting);
  const duration = formatTimeUntil(day.closesAt, fireAt);
  return {
    id: `check-in:${pact.id}:${day.date}`,
    title: pact.terms.title,
    body: t(`reminders.body.${pact.terms.habit.type}`, { duration }),
    target: { type: 'checkIn', pactId: pact.id },
    fireAt,
    isTimeSensitive: day.targetAt !== null,
    expiresAt: new Date(day.closesAt),
  };
}

/** One reminder for each window that still needs a check-in. */
export function listCheckInReminders({ pacts, settings }: ReminderInput): Reminder[] {
  return pacts.flatMap((pact) => {
    const setting = getReminderSetting(settings, pact.id);
    if (setting.mode === 'off') return [];
    return listOutstandingDays(pact).map((day) => createReminder(pact, day, setting));
  });
}
