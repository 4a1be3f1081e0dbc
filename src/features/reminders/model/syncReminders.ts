import type { PushGateway } from '@/shared/adapters/PushGateway';

import type { ReminderPlan } from './planReminders';
import type { Reminder } from './Reminder';

const ID_PREFIX = 'reminder:';

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates run one at a time, so that a slow one cannot undo a later one. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  const result = lastUpdate.then(update);
  lastUpdate = Promise.allSettled([result]);
  return result;
}

/** The id includes the time, so a reminder that moves is a different notification. */
function getNotificationId({ id, fireAt }: Reminder): string {
  return `${ID_PREFIX}${id}:${fireAt.getTime()}`;
}

/** A due reminder is listed too, because the system may not have delivered it yet. */
export function listNotificationIds({ due, pending }: ReminderPlan): string[] {
  return [...due, ...pending].map(getNotificationId);
}

/**
 * Makes the system's reminders match `plan`. A reminder that is already listed is scheduled again,
 * because Android drops alarms on a force stop and when exact alarms are turned off.
 */
export function syncReminders(push: PushGateway, plan: ReminderPlan): Promise<void> {
  return enqueueUpdate(async () => {
    const existingIds = (await push.listIds()).filter((id) => id.startsWith(ID_PREFIX));
    const plannedIds = listNotificationIds(plan);
    for (const id of existingIds) {
      if (!plannedIds.includes(id)) await push.cancel(id);
    }
    for (const reminder of plan.pending) {
      await push.schedule({ ...reminder, id: getNotificationId(reminder) });
    }
  });
}

/** Removes every notification, reminder or not. */
export function clearNotifications(push: PushGateway): Promise<void> {
  return enqueueUpdate(async () => {
    await Promise.all((await push.listIds()).map((id) => push.cancel(id)));
  });
}
