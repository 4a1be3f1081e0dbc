import { act, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildHome, buildPact, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { emitSocketConnect, emitSocketEvent } from '@test/socketMock';
import { readStoredQueryCache, storeQueryCache } from '@test/storedQueryCache';

const FRIEND_TEXT = 'Words of a friend';

const waitForSave = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function renderWithClosedFeed() {
  await storeQueryCache([['pact', 'pact-1', 'feed'], FRIEND_TEXT]);
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
  const app = await renderApp();
  await screen.findByRole('heading', { name: 'Today' });
  await waitForSave();
  return app;
}

function mockBlock() {
  apiMock.onGet('/me').reply(200, buildUser({ contentVersion: 1 }));
}

test('a block erases the content of closed screens', async () => {
  await renderWithClosedFeed();
  mockBlock();
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  await waitForSave();
  expect(await readStoredQueryCache()).not.toContain(FRIEND_TEXT);
});

test('a block while the app was disconnected erases it on the next connection', async () => {
  await renderWithClosedFeed();
  mockBlock();
  await emitSocketConnect();
  await waitForSave();
  expect(await readStoredQueryCache()).not.toContain(FRIEND_TEXT);
});

test('a block clears the cached photos', async () => {
  const { adapters } = await renderWithClosedFeed();
  const clearImageCache = jest.spyOn(adapters.photos, 'clearImageCache');
  mockBlock();
  await emitSocketConnect();
  await waitForSave();
  expect(clearImageCache).toHaveBeenCalled();
});

test('any other update keeps closed screens available offline', async () => {
  await renderWithClosedFeed();
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  await waitForSave();
  expect(await readStoredQueryCache()).toContain(FRIEND_TEXT);
});
