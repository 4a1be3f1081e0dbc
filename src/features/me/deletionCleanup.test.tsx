import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getUserStorageKey } from '@/shared/storage/userStorageKeys';
import { apiMock } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

import { getPendingDeletionUserId, savePendingDeletion } from './model/pendingDeletion';

const USER_ID = buildUser().id;
const STATUS_PATH = `/accounts/${USER_ID}/status`;
const DATA_KEY = getUserStorageKey(USER_ID, 'notes');
const DELETED_MESSAGE = /^Your account is deleted/;

beforeEach(() => AsyncStorage.setItem(DATA_KEY, '{}'));

async function requestDeletion() {
  await renderApp('/me/delete-account');
  fireEvent.press(await screen.findByLabelText('Delete my account'));
  fireEvent.press(await screen.findByLabelText('Delete for good'));
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

function waitForResolution() {
  return waitFor(async () => expect(await getPendingDeletionUserId()).toBeNull());
}

async function renderWithUnreachableStatus() {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  apiMock.onGet(STATUS_PATH).networkError();
  await savePendingDeletion(USER_ID);
  await renderApp('/sign-in', { session: null });
  await waitFor(() => expect(warnSpy).toHaveBeenCalled());
  warnSpy.mockRestore();
}

test('keeps the data when the request fails and the session expires later', async () => {
  apiMock.onGet(STATUS_PATH).reply(200, { isDeleted: false });
  apiMock.onDelete('/me').networkError();
  await requestDeletion();
  await screen.findByText(/^We can’t reach Pawpact/);
  apiMock.onGet('/me').reply(401, { code: 'unauthorized' });
  await returnToForeground();
  await waitForResolution();
  expect(await AsyncStorage.getItem(DATA_KEY)).toBe('{}');
});

test('keeps the data when the session had expired before the request', async () => {
  apiMock.onGet(STATUS_PATH).reply(200, { isDeleted: false });
  apiMock.onDelete('/me').reply(401, { code: 'unauthorized' });
  await requestDeletion();
  await screen.findByText('Continue with e-mail');
  await waitForResolution();
  expect(await AsyncStorage.getItem(DATA_KEY)).toBe('{}');
});

test('erases the data when only the response is lost', async () => {
  apiMock.onGet(STATUS_PATH).reply(200, { isDeleted: true });
  apiMock.onDelete('/me').reply(() => {
    apiMock.onGet('/me').reply(401, { code: 'unauthorized' });
    return [504];
  });
  await requestDeletion();
  await screen.findByText(DELETED_MESSAGE);
  expect(await AsyncStorage.getItem(DATA_KEY)).toBeNull();
});

test('erases the data at a start after the session has ended', async () => {
  apiMock.onGet(STATUS_PATH).reply(200, { isDeleted: true });
  await savePendingDeletion(USER_ID);
  await renderApp('/sign-in', { session: null });
  await screen.findByText(DELETED_MESSAGE);
  expect(await AsyncStorage.getItem(DATA_KEY)).toBeNull();
});

test('keeps the data while the account’s status is unknown', async () => {
  await renderWithUnreachableStatus();
  expect(await AsyncStorage.getItem(DATA_KEY)).toBe('{}');
});

test('requests an unknown status again on the next foreground', async () => {
  await renderWithUnreachableStatus();
  apiMock.onGet(STATUS_PATH).reply(200, { isDeleted: true });
  await returnToForeground();
  await screen.findByText(DELETED_MESSAGE);
  expect(await AsyncStorage.getItem(DATA_KEY)).toBeNull();
});

test('erases the data without a message while another user is signed in', async () => {
  apiMock.onGet(STATUS_PATH).reply(200, { isDeleted: true });
  await savePendingDeletion(USER_ID);
  await renderApp('/me', { session: buildSession({ user: buildUser({ id: 'user-2' }) }) });
  await waitForResolution();
  expect(await AsyncStorage.getItem(DATA_KEY)).toBeNull();
  expect(screen.queryByText(DELETED_MESSAGE)).toBeNull();
});
