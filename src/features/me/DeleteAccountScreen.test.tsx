import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBaselineStorage } from '@/features/weight/model/baselineStorage';
import { getUserStorageKey } from '@/shared/storage/userStorageKeys';
import { apiMock } from '@test/apiMock';
import { buildPact, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

const USER_ID = buildUser().id;
const PATH = '/me/delete-account';
const OWNED_PACT_LABEL = 'Read 20 pages, Hand over or end';

async function confirmDeletion() {
  fireEvent.press(await screen.findByLabelText('Delete my account'));
  fireEvent.press(await screen.findByLabelText('Delete for good'));
}

async function deleteAccount() {
  apiMock.onDelete('/me').reply(204);
  await confirmDeletion();
  await screen.findByText(/^Your account is deleted\. Thanks/);
  // The query cache is written on a throttle.
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test.each(['recruiting', 'active'] as const)('is disabled by an owned %s pact', async (state) => {
  apiMock.onGet('/pacts').reply(200, { pacts: [buildPact({ state })] });
  await renderApp(PATH);
  expect(await screen.findByLabelText('Delete my account')).toBeDisabled();
});

test('is enabled with an ended pact and a friend’s pact', async () => {
  const pacts = [buildPact({ state: 'ended' }), buildPact({ id: 'pact-2', isOwner: false })];
  apiMock.onGet('/pacts').reply(200, { pacts });
  await renderApp(PATH);
  expect(await screen.findByLabelText('Delete my account')).toBeEnabled();
});

test('leads from an owned pact to its management', async () => {
  apiMock.onGet('/pacts').reply(200, { pacts: [buildPact()] });
  const app = await renderApp(PATH);
  fireEvent.press(await screen.findByLabelText(OWNED_PACT_LABEL));
  await waitFor(() => expect(app.getPathname()).toBe('/pact/pact-1/manage'));
});

test('lists a pact that was transferred to the user before the confirmation', async () => {
  apiMock.onDelete('/me').reply(409, { code: 'owned_pacts_open' });
  await renderApp(PATH);
  await screen.findByLabelText('Delete my account');
  apiMock.onGet('/pacts').reply(200, { pacts: [buildPact()] });
  await confirmDeletion();
  expect(await screen.findByLabelText(OWNED_PACT_LABEL)).toBeOnTheScreen();
});

test('returns to sign-in after the deletion', async () => {
  const app = await renderApp(PATH);
  await deleteAccount();
  expect(app.getPathname()).toBe('/sign-in');
});

test('erases the storage keys of that user only', async () => {
  const otherUserKey = getUserStorageKey('other-user', 'notes');
  await AsyncStorage.setItem(otherUserKey, '{}');
  await AsyncStorage.setItem(getUserStorageKey(USER_ID, 'notes.backup'), '{}');
  await renderApp(PATH);
  await deleteAccount();
  expect(await AsyncStorage.getAllKeys()).toEqual([otherUserKey]);
});

test('erases the weight baselines', async () => {
  const { adapters } = await renderApp(PATH);
  const baselines = createBaselineStorage(adapters.secureStorage, USER_ID);
  await baselines.saveBaseline('pact-1', 80);
  await deleteAccount();
  expect(await baselines.readBaseline('pact-1')).toBeNull();
});

test('erases the queued photos', async () => {
  const { adapters } = await renderApp(PATH);
  const photoKey = { userId: USER_ID, photoId: 'photo-1' };
  adapters.photos.saveFile(photoKey, 'file:///photo.jpg');
  await deleteAccount();
  expect(adapters.photos.findFileUri(photoKey)).toBeNull();
});

test('keeps the device data when the request fails', async () => {
  const key = getUserStorageKey(USER_ID, 'notes');
  await AsyncStorage.setItem(key, '{}');
  apiMock.onDelete('/me').reply(500, { code: 'internal_error' });
  await renderApp(PATH);
  await confirmDeletion();
  await screen.findByText(/^Something went wrong/);
  expect(await AsyncStorage.getItem(key)).toBe('{}');
});
