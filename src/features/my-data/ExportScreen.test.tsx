import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { createFakeFiles } from '@test/fakeFiles';
import { pressButtons } from '@test/newPactSteps';
import { renderApp } from '@test/renderApp';
import { buildMoodEntry, storeMoods } from '@test/storedMoods';

const SERVER_DATA = { checkIns: [{ date: '2027-01-18' }] };

test('warns of private data before anything is shared', async () => {
  await renderApp('/me');
  await pressButtons('Export my data');
  expect(await screen.findByText(/This file holds private data/)).toBeOnTheScreen();
});

test('shares one file with the server data and the device data', async () => {
  apiMock.onGet('/me/export').reply(200, SERVER_DATA);
  await storeMoods({ mood: 2 });
  const { adapters } = await renderApp('/me/export');
  await pressButtons('Save or share the file');

  const [fileName, text] = adapters.files.shareJsonFile.mock.calls[0];
  expect(fileName).toBe('pawpact-2027-01-19.json');
  expect(JSON.parse(text)).toMatchObject({
    format: 'pawpact-export',
    version: 1,
    accountId: 'user-1',
    device: { moods: [buildMoodEntry({ mood: 2 })] },
    server: SERVER_DATA,
  });
});

test('offers a file without the server data after one that is too large to import', async () => {
  apiMock.onGet('/me/export').reply(200, { cheers: ['a'.repeat(25_000_000)] });
  const { adapters } = await renderApp('/me/export');
  await pressButtons('Save or share the file', 'Save the smaller file');
  const [, text] = adapters.files.shareJsonFile.mock.calls[1];
  expect(JSON.parse(text)).toMatchObject({ accountId: 'user-1', server: null });
});

test('deletes the file when the screen closes', async () => {
  const { adapters } = await renderApp('/me');
  await pressButtons('Export my data');
  adapters.files.deleteTemporaryFiles.mockClear();
  await pressButtons('Back');
  expect(adapters.files.deleteTemporaryFiles).toHaveBeenCalled();
});

test('says that an export needs a connection', async () => {
  const app = await renderApp('/me/export');
  await app.setOnline(false);
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save or share the file')).toBeDisabled();
});

test('shares nothing when the server fails', async () => {
  apiMock.onGet('/me/export').reply(500, { code: 'internal_error', message: 'Failed.' });
  const { adapters } = await renderApp('/me/export');
  await pressButtons('Save or share the file');
  expect(adapters.files.shareJsonFile).not.toHaveBeenCalled();
});

test('reports a file that cannot be written', async () => {
  apiMock.onGet('/me/export').reply(200, SERVER_DATA);
  const files = createFakeFiles();
  files.shareJsonFile.mockRejectedValue(new Error('The disk is full.'));
  await renderApp('/me/export', { adapters: { files } });
  await pressButtons('Save or share the file');
  expect(await screen.findByText(/We couldn’t make the file/)).toBeOnTheScreen();
});
