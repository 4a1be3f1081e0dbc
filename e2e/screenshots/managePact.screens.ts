import { expect } from '@playwright/test';

import { pressButton } from '../steps/checkIn';
import { pressRow } from '../steps/managePact';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createGroupPact } from '../support/groupPact';

test('managing a pact', async ({ server, openPhone }) => {
  const stakes = { text: 'Ramen night', amountNote: null };
  const { mina, joon, pact } = await createGroupPact(server, { stakes });
  const path = `/pact/${pact.id}/manage`;
  const { page } = await openPhone({ user: mina, path });
  await expect(page.getByText('As the owner')).toBeVisible();
  await captureState(page, 'manage');
  await pressRow(page, 'Get a new invite code');
  await captureState(page, 'manage-rotate-code');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressRow(page, 'Joon');
  await captureState(page, 'manage-member');
  await pressRow(page, 'Remove from the pact');
  await captureState(page, 'manage-remove');
  await pressButton(page, 'Cancel');

  const member = await openPhone({ user: joon, path });
  await pressRow(member.page, 'Leave the pact');
  await captureState(member.page, 'manage-leave');

  await pressRow(page, 'Leave the pact');
  await captureState(page, 'manage-owner-leave');
  await pressRow(page.getByRole('dialog'), 'End the pact');
  await expect(page.getByRole('button', { name: 'End it for everyone' })).toBeInViewport();
  await captureState(page, 'manage-end');
  await pressButton(page, 'End it for everyone');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'manage-ended');
  await pressRow(page, 'Archive the pact');
  await captureState(page, 'manage-archive');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressRow(page, 'Hand over the pact');
  await captureState(page, 'manage-new-owner');
  await pressRow(page.getByRole('dialog'), 'Joon');
  await captureState(page, 'manage-transfer');
});
