import type { Page } from '@playwright/test';

import {
  NOTIFICATION_TAP_EVENT,
  STORAGE_KEYS,
  type StoredNotification,
} from '../../dev/browser/controls';

export function listNotifications(page: Page): Promise<StoredNotification[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]'),
    STORAGE_KEYS.notifications,
  );
}

/** The ISO instants of the check-in reminders, soonest first. */
export async function listReminderTimes(page: Page): Promise<string[]> {
  return (await listNotifications(page))
    .filter(({ target }) => target.type === 'checkIn')
    .flatMap(({ fireAt }) => fireAt ?? [])
    .sort();
}

export async function tapNotification(page: Page, { target }: StoredNotification): Promise<void> {
  await page.evaluate(
    ([key, value, eventName]) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new Event(eventName));
    },
    [STORAGE_KEYS.tappedTarget, JSON.stringify(target), NOTIFICATION_TAP_EVENT] as const,
  );
}

/** Makes the user decline each later system permission prompt. */
export async function declineSystemPrompts(page: Page): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), STORAGE_KEYS.promptAnswer);
}

export function runBackgroundTask(page: Page): Promise<void> {
  return page.evaluate(() => globalThis.runBackgroundTask());
}
