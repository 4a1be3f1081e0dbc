import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueCheckIn } from '@/features/check-ins/model/checkInQueue';
import { apiMock, getRequestBodies } from '@test/apiMock';
import {
  buildCheckIn,
  buildCheer,
  buildFeedItem,
  buildFriend,
  buildPactDetail,
  buildPerson,
  NOW,
  TODAY,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

const FEED_URL = '/pacts/pact-1/feed';
const friendItem = buildFeedItem({ person: buildFriend() });

async function renderFeed(items = [friendItem]) {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail());
  apiMock.onGet(FEED_URL).reply(200, { items, nextCursor: null });
  const app = await renderApp('/pact/pact-1');
  await screen.findByText(items.length > 0 ? /checked in$/ : 'No seals yet');
  return app;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function writeCheer(text: string) {
  pressButton('Cheer Theo');
  fireEvent.changeText(screen.getByLabelText('A few words'), text);
  await act(async () => pressButton('Send cheer'));
}

test('shows a repeated live check-in once, without a request', async () => {
  await renderFeed([]);
  apiMock.resetHistory();
  await emitSocketEvent('checkin:new', friendItem);
  await emitSocketEvent('checkin:new', friendItem);
  expect(await screen.findAllByText('Theo checked in')).toHaveLength(1);
  expect(apiMock.history.get).toEqual([]);
});

test('keeps a live check-in that a response in flight predates', async () => {
  let sendResponse = (_response: [number, object]) => {};
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail());
  apiMock.onGet(FEED_URL).reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await renderApp('/pact/pact-1');
  await screen.findByText('This week');
  await emitSocketEvent('checkin:new', friendItem);
  await act(async () => sendResponse([200, { items: [], nextCursor: null }]));
  expect(await screen.findByText('Theo checked in')).toBeOnTheScreen();
});

test('shows a live cheer under its check-in', async () => {
  await renderFeed([buildFeedItem()]);
  await emitSocketEvent('cheer:new', buildCheer());
  expect(await screen.findByText('Theo Nice one! 👏')).toBeOnTheScreen();
});

test('labels a check-in that synced later', async () => {
  await renderFeed([buildFeedItem({ checkIn: buildCheckIn({ isSyncedLater: true }) })]);
  expect(screen.getByText('Synced later')).toBeOnTheScreen();
});

test('labels the viewer’s unsent check-in', async () => {
  const app = await renderFeed([]);
  await app.setOnline(false);
  apiMock.onPost('/checkins').networkError();
  const request = { id: 'queued', roundId: 'round-1', date: TODAY, seal: '🐾', checkedInAt: NOW };
  await act(() => enqueueCheckIn({ request, pactId: 'pact-1', pactTitle: 'Read 20 pages' }));
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('offers no cheer on the viewer’s own check-in', async () => {
  await renderFeed([buildFeedItem()]);
  expect(screen.queryByRole('button', { name: /^(Cheer|Applaud)/ })).toBeNull();
});

test('shows applause before the server answers', async () => {
  await renderFeed();
  apiMock.onPost('/cheers').reply(() => new Promise(() => {}));
  pressButton('Applaud Theo');
  expect(await screen.findByRole('button', { name: 'You applauded Theo' })).toBeDisabled();
});

test('sends a written cheer with trimmed text', async () => {
  await renderFeed();
  apiMock
    .onPost('/cheers')
    .reply(({ data }) => [200, buildCheer({ ...JSON.parse(data), from: buildPerson() })]);
  await writeCheer(' Well done ');
  await screen.findByText('You Well done 🧡');
  expect(getRequestBodies('post', '/cheers')).toEqual([
    {
      id: expect.any(String),
      roundId: 'round-1',
      targetUserId: 'user-2',
      date: TODAY,
      seal: '🧡',
      text: 'Well done',
    },
  ]);
});

test('adds a quick phrase to the typed text', async () => {
  await renderFeed();
  pressButton('Cheer Theo');
  fireEvent.changeText(screen.getByLabelText('A few words'), 'Wow.');
  await act(async () => pressButton('Keep it up!'));
  expect(screen.getByLabelText('A few words')).toHaveDisplayValue('Wow. Keep it up!');
});

describe('after a failed cheer', () => {
  beforeEach(async () => {
    await renderFeed();
    apiMock.onPost('/cheers').reply(500, { code: 'internal_error', message: '' });
    await writeCheer('Well done');
    await screen.findByText(/Your cheer wasn’t sent/);
  });

  test('removes the cheer from the feed', async () => {
    await waitFor(() => expect(screen.queryByText('You Well done 🧡')).toBeNull());
  });

  test('restores the typed text', () => {
    pressButton('Cheer Theo');
    expect(screen.getByLabelText('A few words')).toHaveDisplayValue('Well done');
  });

  test('resends the same id', async () => {
    await writeCheer('Well done');
    await waitFor(() => expect(getRequestBodies('post', '/cheers')).toHaveLength(2));
    const [firstBody, secondBody] = getRequestBodies('post', '/cheers');
    expect(secondBody).toEqual(firstBody);
  });
});
