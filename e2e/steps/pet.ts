import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import type { TestUser } from '../support/scenarios';
import { pressButton } from './checkIn';

export const getGiftButton = (page: Page) =>
  page.getByRole('button', { name: 'Open today’s gift' });

export const getNewChatButton = (page: Page) =>
  page.getByRole('button', { name: /^Chat with .*, new today$/ });

/** From Home, up to the revealed gift. */
export async function unwrapGift(page: Page): Promise<void> {
  await getGiftButton(page).click();
  await pressButton(page, 'Unwrap');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

/** Answers the script that every account gets first. */
export async function finishFirstChat(page: Page): Promise<void> {
  await pressButton(page, 'Welcome to the world');
  await pressButton(page, 'A cheerleader');
  await expect(page.getByText(/^That’s today’s chat/)).toBeVisible();
}

/** Clears the friendship postcard that an invitation brings. */
export async function markPostcardsSeen({ api }: TestUser): Promise<void> {
  const { unseenPostcards } = await api.get<Schemas['Album']>('/me/pet/postcards');
  for (const { id } of unseenPostcards) await api.post(`/me/pet/postcards/${id}/seen`);
}
