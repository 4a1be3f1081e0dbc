import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import type { TestUser } from '../support/scenarios';

export async function leaveMessage(
  sender: TestUser,
  recipient: TestUser,
  round: Schemas['Round'],
  { text, seal = '🧡' }: { text: string; seal?: string },
): Promise<void> {
  await sender.api.post('/cheers', {
    id: randomUUID(),
    roundId: round.id,
    targetUserId: recipient.id,
    date: round.startDate,
    seal,
    text,
  });
}

export async function dismissMissedDay(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'On to today' }).click();
}
