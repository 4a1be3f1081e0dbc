import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/shared/api/queryClient';
import { getUserStorageKey } from '@/shared/storage/userStorageKeys';
import { apiMock } from '@test/apiMock';
import { buildFriend, buildUser, NOW } from '@test/builders';
import { renderApp } from '@test/renderApp';

const friend = buildFriend();

async function renderWithBlock() {
  apiMock.onGet('/blocks').reply(200, { blocks: [{ person: friend, createdAt: NOW }] });
  await renderApp('/me/blocked');
  await screen.findByText('Theo');
}

async function confirmUnblock() {
  fireEvent.press(screen.getByLabelText('Unblock Theo'));
  fireEvent.press(await screen.findByLabelText('Unblock'));
}

async function unblockFriend() {
  apiMock.onDelete(`/blocks/${friend.id}`).reply(204);
  apiMock.onGet('/blocks').reply(200, { blocks: [] });
  await confirmUnblock();
  await screen.findByText('Theo is unblocked');
}

async function readPersistedCache() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return AsyncStorage.getItem(getUserStorageKey(buildUser().id, 'query-cache'));
}

test('shows the empty state after the last unblock', async () => {
  await renderWithBlock();
  await unblockFriend();
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('removes the person before the server answers', async () => {
  apiMock.onDelete(`/blocks/${friend.id}`).reply(() => new Promise(() => {}));
  await renderWithBlock();
  await confirmUnblock();
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('drops the persisted content of screens that are not open', async () => {
  await renderWithBlock();
  queryClient.setQueryData(['pact', 'pact-1', 'example'], 'cached content');
  expect(await readPersistedCache()).toContain('cached content');
  await unblockFriend();
  expect(await readPersistedCache()).not.toContain('cached content');
});

test('lists the person again when the unblock fails', async () => {
  apiMock.onDelete(`/blocks/${friend.id}`).reply(500, { code: 'internal_error' });
  await renderWithBlock();
  await confirmUnblock();
  await screen.findByText(/^We couldn’t unblock Theo\. Something went wrong/);
  expect(await screen.findByText('Theo')).toBeOnTheScreen();
});

test('shows an error instead of an empty list when loading fails', async () => {
  apiMock.onGet('/blocks').reply(404, { code: 'not_found' });
  await renderApp('/me/blocked');
  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});
