import { expect } from '@playwright/test';

import { checkInToPact, openCheckInSheet, pressButton } from './steps/checkIn';
import { LIBRARY, NEAR_LIBRARY, pinLibrary, setPosition } from './steps/places';
import { takeSnapshot } from './support/databaseSnapshot';
import { test } from './support/fixtures';
import { recordUploads } from './support/recordUploads';
import { createRunningPact } from './support/runningPact';

/** 80 kg and 78 kg, also in pounds, as whole JSON values, so that no part of a UUID matches. */
const WEIGHT_PATTERN = /[:[,=] ?"?(80|78|176|171|172)(\.\d+)?( ?(kg|lb))?"?([,}\]& ]|$)/;
/** The degrees of LIBRARY, but not the seconds of a timestamp. */
const COORDINATE_PATTERN = /(?<!\d:)40\.7[56]|73\.98/;

const findMatches = (texts, pattern) => texts.filter((text) => pattern.test(text));

async function readAllRows(database) {
  const { tables } = await takeSnapshot(database.client);
  return tables.flatMap(({ rowsJson }) => JSON.parse(rowsJson).map((row) => JSON.stringify(row)));
}

async function openPact(openPhone, user, pact) {
  const phone = await openPhone({ user });
  const uploads = recordUploads(phone.page);
  await phone.restart(`/pact/${pact.id}`);
  return { page: phone.page, uploads };
}

test('acceptance 7: friends see −2.5% and the server has no weight', async ({
  server,
  database,
  openPhone,
}) => {
  const { mina, joon, pact } = await createRunningPact(server, { habit: { type: 'weight' } });
  const { page, uploads } = await openPact(openPhone, mina, pact);
  const friendPhone = await openPhone({ user: joon, path: `/pact/${pact.id}` });

  await checkInToPact(page, 'weight');

  await expect(friendPhone.page.getByRole('listitem', { name: /^Mina/ })).toContainText('−2.5%');
  const rows = await readAllRows(database);
  expect(findMatches(uploads, /"weightPctChange":-2\.5/)).toHaveLength(1);
  expect(findMatches(rows, /:-2\.5[,}]/)).toHaveLength(1);
  expect(findMatches([...uploads, ...rows], WEIGHT_PATTERN)).toEqual([]);
});

test('acceptance 8: an arrival from 300 m is refused and the server has no coordinate', async ({
  server,
  database,
  clock,
  openPhone,
}) => {
  const habit = { type: 'ontime', time: '09:00', placeName: 'Library', allowManualArrival: false };
  const { mina, pact } = await createRunningPact(server, { habit });
  await clock.set('2027-01-19T08:50:00-05:00');
  const { page, uploads } = await openPact(openPhone, mina, pact);
  await setPosition(page, NEAR_LIBRARY);
  await pressButton(page, 'Pin the place');
  await pinLibrary(page);

  const sheet = await openCheckInSheet(page);
  await pressButton(sheet, 'I’m here');
  await expect(sheet.getByText('You’re 300 m away')).toBeVisible();
  expect(findMatches(uploads, /\/checkins/)).toEqual([]);

  await setPosition(page, LIBRARY);
  await pressButton(sheet, 'Try again');
  await expect
    .poll(() => server.queryDatabase('SELECT source FROM check_ins'))
    .toEqual([{ source: 'arrival' }]);
  expect(findMatches([...uploads, ...(await readAllRows(database))], COORDINATE_PATTERN)).toEqual(
    [],
  );
});
