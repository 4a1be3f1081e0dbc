import { expect, type Locator, type Page } from '@playwright/test';

import type { MoodEntries } from '@/features/mood/model/moodStore';

import { createDemoMoods } from '../../dev/createDemoMoods';
import { getUserStorageKey } from '../../src/shared/storage/userStorageKeys';

/** `name` is a date such as "Tuesday 19 January". */
export function getDayCell(page: Page, name: string): Locator {
  return page.getByRole('radio', { name });
}

/** Logs a mood on the selected day, which must have none yet. */
export async function logMood(page: Page, mood: string, tags: string[] = []): Promise<void> {
  await page.getByRole('button', { name: 'Add mood' }).click();
  await page.getByRole('radio', { name: mood, exact: true }).click();
  for (const tag of tags) await page.getByRole('checkbox', { name: tag, exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The app reads the moods when it next starts. */
export async function storeMoods(page: Page, userId: string, entries: MoodEntries): Promise<void> {
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [
    getUserStorageKey(userId, 'moods'),
    JSON.stringify({ version: 1, value: entries }),
  ] as const);
}

export function storeDemoMoods(page: Page, userId: string, now: Date): Promise<void> {
  return storeMoods(page, userId, createDemoMoods(now));
}

export function isCalendarRequest({ pathname, searchParams }: URL): boolean {
  return pathname.startsWith('/calendar/years') || searchParams.has('from');
}
