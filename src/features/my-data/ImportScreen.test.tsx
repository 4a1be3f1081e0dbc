import { screen } from '@testing-library/react-native';

import { buildPickedFile, createFakeFiles } from '@test/fakeFiles';
import FIXTURE from '@test/fixtures/export-v1.json';
import { pressButtons } from '@test/newPactSteps';
import { renderApp } from '@test/renderApp';
import { readStoredMoods, storeMoods } from '@test/storedMoods';

const OWN_TEXT = JSON.stringify({ ...FIXTURE, accountId: 'user-1' });

async function chooseFile(file) {
  await renderApp('/me/import', { adapters: { files: createFakeFiles(file) } });
  await pressButtons('Choose a file');
}

test('states the size limit', async () => {
  await renderApp('/me');
  await pressButtons('Import my data');
  expect(await screen.findByText(/up to 25 MB/)).toBeOnTheScreen();
});

test('stays on the first step when the picker is cancelled', async () => {
  await chooseFile(null);
  expect(await screen.findByLabelText('Choose a file')).toBeOnTheScreen();
});

test('the preview stores nothing', async () => {
  await chooseFile(buildPickedFile(OWN_TEXT));
  await screen.findByText('What you’ll get');
  expect(await readStoredMoods()).toEqual({});
});

test('the preview counts the entries that stay', async () => {
  await storeMoods({ date: '2027-01-17' });
  await chooseFile(buildPickedFile(OWN_TEXT));
  expect(await screen.findByText(/^1 entry is left out/)).toBeOnTheScreen();
});

test('confirming stores the entries', async () => {
  await chooseFile(buildPickedFile(OWN_TEXT));
  await pressButtons('Add to this phone');
  await screen.findByText('All moved in');
  expect(Object.values(await readStoredMoods())).toEqual(FIXTURE.device.moods);
});

test('a file of another account asks first', async () => {
  await chooseFile(buildPickedFile(JSON.stringify(FIXTURE)));
  expect(await screen.findByText(/from another Pawpact account/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add anyway')).toBeOnTheScreen();
});

test('a file without device data offers no import', async () => {
  const device = Object.fromEntries(Object.keys(FIXTURE.device).map((name) => [name, []]));
  await chooseFile(buildPickedFile(JSON.stringify({ ...FIXTURE, device })));
  expect(await screen.findByText('Nothing to bring over')).toBeOnTheScreen();
});

test('an invalid last entry stores no earlier entry', async () => {
  await chooseFile(buildPickedFile(OWN_TEXT.replace('"kg"', '"stone"')));
  await screen.findByText(/^Weight unit, entry 1/);
  expect(await readStoredMoods()).toEqual({});
});

test('reports a file that cannot be read', async () => {
  await chooseFile(buildPickedFile('', { readText: () => Promise.reject(new Error('Denied.')) }));
  expect(await screen.findByText('We couldn’t open that file')).toBeOnTheScreen();
});
