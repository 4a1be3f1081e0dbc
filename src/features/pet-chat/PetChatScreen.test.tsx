import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildPetChat, buildPetChatState, buildPostcard } from '@test/petBuilders';
import { renderApp } from '@test/renderApp';

import { TYPING_MS } from './model/useTypedMessages';

const REPLIES_URL = '/me/pet/chats/chat-1/replies';

async function finishTyping() {
  while (screen.queryByLabelText('Mochi is typing')) {
    await act(() => jest.advanceTimersByTimeAsync(TYPING_MS));
  }
}

async function renderChat(overrides = {}, nextCursor = null) {
  const chat = buildPetChat(overrides);
  const thread = { items: [{ type: 'chat', chat }], nextCursor };
  apiMock.onGet('/me/pet/chat').reply(200, buildPetChatState({ chat, thread }));
  apiMock.onPut(REPLIES_URL).reply(({ data }) => [200, { ...chat, ...JSON.parse(data) }]);
  const app = await renderApp('/pet/chat');
  await screen.findByText('Today');
  await finishTyping();
  return app;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('starts the day’s chat with a typing indicator', async () => {
  apiMock.onGet('/me/pet/chat').reply(200, buildPetChatState());
  apiMock.onPost('/me/pet/chat').reply(200, buildPetChat());
  await renderApp('/pet/chat');
  await screen.findByLabelText('Mochi is typing');
  expect(getRequestBodies('post', '/me/pet/chat')).toEqual([{ scriptId: 'hello' }]);
});

test('shows a chat once when a concurrent request has started it', async () => {
  const chat = buildPetChat();
  const thread = { items: [{ type: 'chat', chat }], nextCursor: null };
  apiMock.onGet('/me/pet/chat').reply(200, buildPetChatState({ chat: null, thread }));
  apiMock.onPost('/me/pet/chat').reply(200, chat);
  await renderApp('/pet/chat');
  await screen.findByText('Today');
  expect(screen.getAllByLabelText('Mochi is typing')).toHaveLength(1);
});

test('resumes at the unanswered turn', async () => {
  await renderChat({ replyIndexes: [0] });
  expect(screen.getByRole('button', { name: 'A cheerleader' })).toBeOnTheScreen();
});

test('tells a screen reader which messages are the user’s', async () => {
  await renderChat({ replyIndexes: [0] });
  expect(screen.getByLabelText('You: Welcome to the world')).toBeOnTheScreen();
});

test('goes on when a reply cannot be sent', async () => {
  await renderChat();
  apiMock.onPut(REPLIES_URL).networkError();
  await pressButton('Do you miss the egg?');
  await finishTyping();
  expect(screen.getByText(/^Only when it rains/)).toBeOnTheScreen();
});

test('resends a failed reply after reconnecting', async () => {
  const app = await renderChat();
  apiMock.onPut(REPLIES_URL).networkError();
  await app.setOnline(false);
  await pressButton('Do you miss the egg?');
  await finishTyping();
  apiMock.resetHistory();
  await app.setOnline(true);
  await waitFor(() =>
    expect(getRequestBodies('put', REPLIES_URL)).toContainEqual({ replyIndexes: [1] }),
  );
});

test.each([
  ['radio', 'Rough'],
  ['radio', 'Great'],
  ['button', 'Not right now'],
])('sends the same reply for the mood %s %s', async (role, name) => {
  await renderChat({ scriptId: 'mood-weather' });
  fireEvent.press(screen.getByRole(role, { name }));
  await finishTyping();
  expect(getRequestBodies('put', REPLIES_URL)).toEqual([{ replyIndexes: [0] }]);
});

test('does not ask yesterday’s mood question offline', async () => {
  const app = await renderChat({ scriptId: 'mood-weather' });
  await app.setOnline(false);
  await app.setNow('2027-01-20T08:00:00Z');
  await screen.findByText(/^Today’s chat will start/);
  expect(screen.queryByRole('radio', { name: 'Great' })).toBeNull();
});

test('answers the mood that was picked', async () => {
  await renderChat({ scriptId: 'mood-weather' });
  fireEvent.press(screen.getByRole('radio', { name: 'Low' }));
  await finishTyping();
  expect(screen.getByText(/leaning on your leg/)).toBeOnTheScreen();
});

test('loads earlier postcards at the top of the thread', async () => {
  const postcard = buildPostcard({ arrivedAt: '2027-01-18T12:00:00.000Z' });
  apiMock
    .onGet('/me/pet/thread')
    .reply(200, { items: [{ type: 'postcard', postcard }], nextCursor: null });
  await renderChat({ replyIndexes: [0, 0] }, 'cursor-1');
  fireEvent(screen.getByText('Today'), 'endReached');
  expect(await screen.findByText('Sandy Cove')).toBeOnTheScreen();
});
