import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { checkInQueueStore, enqueueCheckIn } from '@/features/check-ins/model/checkInQueue';
import { queryClient } from '@/shared/api/queryClient';
import { getUserStorageKey } from '@/shared/storage/userStorageKeys';
import { apiMock } from '@test/apiMock';
import { buildSession, buildUser, NOW, TODAY } from '@test/builders';
import { createFakeSecureStorage } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';
import { openSockets } from '@test/socketMock';
import { resetStores } from '@test/zustandMock';

type App = Awaited<ReturnType<typeof renderApp>>;

const CACHE_KEY = getUserStorageKey('user-1', 'query-cache');
const QUEUED_CHECK_IN = {
  request: { id: 'id', roundId: 'round-1', date: TODAY, seal: '🔥', checkedInAt: NOW },
  pactId: 'pact-1',
  pactTitle: 'Read 20 pages',
};

async function signOut(app: App) {
  apiMock.onPost('/auth/sign-out').reply(204);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
  fireEvent.press(confirmButton!);
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
}

async function signInWithApple(app: App, session = buildSession()) {
  apiMock.onPost('/auth/apple').reply(200, session);
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Apple' }));
  await waitFor(() => expect(app.getPathname()).toBe('/'));
}

/** Keeps only what is on disk. */
function restartApp(app: App) {
  app.unmount();
  resetStores();
  return renderApp('/', { adapters: { secureStorage: app.adapters.secureStorage } });
}

async function signOutWithQueuedCheckIn() {
  const app = await renderApp('/me');
  await app.setOnline(false);
  await act(() => enqueueCheckIn(QUEUED_CHECK_IN));
  await signOut(app);
  return app;
}

test('returns to sign-in with the reason after a 401', async () => {
  apiMock.onGet('/home').reply(401, { code: 'unauthorized' });
  const app = await renderApp();
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(screen.getByText('Please sign in again.')).toBeOnTheScreen();
});

test('restores the session after a restart', async () => {
  const app = await renderApp('/', { session: null });
  await signInWithApple(app, buildSession({ token: 'new-token' }));
  const restartedApp = await restartApp(app);
  expect(restartedApp.getPathname()).toBe('/');
  expect([...openSockets]).toMatchObject([{ options: { auth: { token: 'new-token' } } }]);
});

test('stays signed out after a restart', async () => {
  const app = await renderApp('/me');
  await signOut(app);
  const restartedApp = await restartApp(app);
  await waitFor(() => expect(restartedApp.getPathname()).toBe('/sign-in'));
});

test('opens sign-in when the stored session is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const secureStorage = createFakeSecureStorage([['pawpact.session', '{']]);
  const app = await renderApp('/', { adapters: { secureStorage } });
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('revokes the token at sign-out', async () => {
  await signOut(await renderApp('/me'));
  const request = apiMock.history.post.find(({ url }) => url === '/auth/sign-out');
  expect(request?.headers?.Authorization).toBe('Bearer session-token');
});

test('clears the query cache in memory and on disk at sign-out', async () => {
  const app = await renderApp('/me');
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Mina'));
  await signOut(app);
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect((await AsyncStorage.getItem(CACHE_KEY)) ?? '').not.toContain('Mina');
});

test('stops saving the query cache when the UI unmounts', async () => {
  const app = await renderApp('/me');
  app.unmount();
  await jest.advanceTimersByTimeAsync(1000);
  queryClient.setQueryData(['example'], 'data of the next account');
  await jest.advanceTimersByTimeAsync(1000);
  expect((await AsyncStorage.getItem(CACHE_KEY)) ?? '').not.toContain('data of the next account');
});

test('keeps device data for the next sign-in of the same account', async () => {
  await signInWithApple(await signOutWithQueuedCheckIn());
  expect(checkInQueueStore.getValue()).toMatchObject([QUEUED_CHECK_IN]);
});

test('hides device data from another account', async () => {
  const otherSession = buildSession({ user: buildUser({ id: 'user-2' }) });
  await signInWithApple(await signOutWithQueuedCheckIn(), otherSession);
  expect(checkInQueueStore.getValue()).toEqual([]);
});
