import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildHome, NOW } from '@test/builders';
import { buildInboxItem } from '@test/inboxBuilders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

const UNREAD_LABEL = /^Unread: Theo cheered you on/;

async function renderInbox(items = [buildInboxItem()], nextCursor: string | null = null) {
  apiMock.onGet('/inbox').reply(({ params }) => {
    const olderItems = [buildInboxItem({ id: 'item-9', type: 'pact_ended' })];
    const page = params.cursor ? { items: olderItems, nextCursor: null } : { items, nextCursor };
    return [200, { ...page, unreadCount: items.length }];
  });
  const app = await renderApp('/inbox');
  await screen.findByText(items.length > 0 ? 'Today' : 'All quiet for now');
  return app;
}

test('opens from the bell, which names the unread count', async () => {
  apiMock.onGet('/home').reply(200, buildHome({ unreadCount: 2 }));
  const app = await renderApp();
  fireEvent.press(await screen.findByLabelText('Inbox, 2 unread'));
  expect(app.getPathname()).toBe('/inbox');
});

test('counts a live item on the bell', async () => {
  await renderApp();
  await screen.findByText('Start your first pact');
  await emitSocketEvent('inbox:new', buildInboxItem());
  expect(await screen.findByLabelText('Inbox, 1 unread')).toBeOnTheScreen();
});

test('shows a live item in an empty inbox', async () => {
  await renderInbox([]);
  await emitSocketEvent('inbox:new', buildInboxItem());
  expect(await screen.findByLabelText(UNREAD_LABEL)).toBeOnTheScreen();
});

test('opens an item’s subject', async () => {
  const app = await renderInbox();
  fireEvent.press(screen.getByLabelText(UNREAD_LABEL));
  expect(app.getPathname()).toBe('/pact/pact-1');
});

test('marks an opened item as read', async () => {
  await renderInbox();
  fireEvent.press(screen.getByLabelText(UNREAD_LABEL));
  await waitFor(() => expect(getRequestBodies('post', '/inbox/item-1/read')).toHaveLength(1));
});

test('marks all read, up to the newest item, before the server answers', async () => {
  apiMock.onPost('/inbox/read').reply(() => new Promise(() => {}));
  await renderInbox();
  fireEvent.press(screen.getByLabelText('Mark all read'));
  await screen.findByLabelText(/^Theo cheered you on/);
  expect(getRequestBodies('post', '/inbox/read')).toEqual([{ upTo: NOW }]);
});

test('clears the bell before the server answers', async () => {
  apiMock.onGet('/home').reply(200, buildHome({ unreadCount: 1 }));
  apiMock.onPost('/inbox/read').reply(() => new Promise(() => {}));
  await renderInbox();
  fireEvent.press(screen.getByLabelText('Mark all read'));
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
});

test('restores the unread marks when marking fails', async () => {
  apiMock.onPost('/inbox/read').networkError();
  await renderInbox();
  fireEvent.press(screen.getByLabelText('Mark all read'));
  await screen.findByText('Offline, will sync');
  expect(await screen.findByLabelText(UNREAD_LABEL)).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderInbox([buildInboxItem()], 'cursor-1');
  fireEvent(screen.getByTestId('inbox-list'), 'endReached');
  expect(await screen.findByText('The pact has ended')).toBeOnTheScreen();
});

test('offers a retry after a failed load', async () => {
  apiMock.onGet('/inbox').reply(500, { code: 'internal_error', message: '' });
  await renderApp('/inbox');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
});
