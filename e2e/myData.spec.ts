import { expect } from '@playwright/test';

import { logMood } from './steps/calendar';
import { checkInToPact, pressButton } from './steps/checkIn';
import { chooseFile, exportData, readFixtureText } from './steps/myData';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { createUser } from './support/scenarios';

async function importText(page, text) {
  await chooseFile(page, text);
  await pressButton(page, 'Add to this phone');
  await expect(page.getByText('All moved in')).toBeVisible();
}

/** Restarts the app, so that the result comes from the storage. */
async function readDeviceData(phone) {
  await phone.restart('/me/export');
  return JSON.parse(await exportData(phone.page)).device;
}

test('an export restores every mood and private value on a cleared phone', async ({
  server,
  openPhone,
}) => {
  const { mina, pact } = await createRunningPact(server, { habit: { type: 'weight' } });
  const oldPhone = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await checkInToPact(oldPhone.page, 'weight');
  await oldPhone.restart('/calendar');
  await logMood(oldPhone.page, 'Great', ['Friends']);
  // The fixture adds the kinds that this pact has no screen for.
  await oldPhone.restart('/me/import');
  await importText(oldPhone.page, await readFixtureText(mina.id));
  await oldPhone.restart('/me');
  await oldPhone.page.getByRole('button', { name: /^Export my data/ }).click();
  const text = await exportData(oldPhone.page);
  const { device, server: serverData } = JSON.parse(text);
  expect(serverData.user.id).toBe(mina.id);
  expect(Object.values(device).map((entries) => entries.length)).toEqual([4, 2, 1, 1, 2, 1]);

  const newPhone = await openPhone({ user: mina, path: '/me/import' });
  await importText(newPhone.page, text);

  expect(await readDeviceData(newPhone)).toEqual(device);
  await newPhone.restart('/calendar');
  await expect(newPhone.page.getByText('Great', { exact: true }).first()).toBeVisible();
});

test('a copy with CRLF, tabs and a byte-order mark imports the same', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server, 'Mina');
  const file = JSON.parse(await readFixtureText(user.id));
  const phone = await openPhone({ user, path: '/me/import' });
  await importText(
    phone.page,
    `\uFEFF${JSON.stringify(file, null, '\t').replaceAll('\n', '\r\n')}`,
  );
  expect(await readDeviceData(phone)).toEqual(file.device);
});

test('a file with an invalid entry changes nothing', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const phone = await openPhone({ user, path: '/me/import' });
  await chooseFile(phone.page, (await readFixtureText(user.id)).replace('40.75318', '140'));
  await expect(phone.page.getByText(/^Pinned places, entry 1: “latitude”/)).toBeVisible();
  expect(Object.values(await readDeviceData(phone)).flat()).toEqual([]);
});
