import { expect } from '@playwright/test';

import { openCheckInSheet, pressButton } from './steps/checkIn';
import { addPhoto, listPhotoFileKeys, openPhoto } from './steps/photos';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';

test('a photo queued offline survives a restart, and a friend sees it full screen', async ({
  server,
  openPhone,
}) => {
  const { mina, joon, pact } = await createRunningPact(server);
  const minaPhone = await openPhone({ user: mina });
  const joonPhone = await openPhone({ user: joon, path: `/pact/${pact.id}` });
  const sheet = await openCheckInSheet(minaPhone.page);
  await minaPhone.goOffline();
  await addPhoto(sheet);
  await pressButton(sheet, 'Check in');
  await expect(sheet).toBeHidden();

  await minaPhone.restart();
  await minaPhone.goOnline();

  await expect(await openPhoto(joonPhone.page)).toBeVisible();
  await expect.poll(() => listPhotoFileKeys(minaPhone.page)).toEqual([]);
});
