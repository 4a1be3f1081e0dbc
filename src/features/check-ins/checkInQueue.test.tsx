import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import {
  buildCheckIn,
  buildHome,
  buildPact,
  buildSession,
  buildUser,
  NOW,
  TODAY,
} from '@test/builders';
import { createFakeNetwork } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';

import { checkInQueueStore, enqueueCheckIn } from './model/checkInQueue';

const CHECK_IN_BUTTON = { name: 'Check in: Read 20 pages' };

async function tapCheckIn() {
  fireEvent.press(await screen.findByRole('button', CHECK_IN_BUTTON));
  fireEvent.press(await screen.findByLabelText('Check in'));
  await screen.findByText('Sealed!');
}

async function queueCheckInOffline() {
  const app = await renderApp();
  await screen.findByRole('button', CHECK_IN_BUTTON);
  await app.setOnline(false);
  await tapCheckIn();
  return app;
}

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getSentCheckIns = () => getRequestBodies('post', '/checkins');

beforeEach(() => {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
});

test('sends the chosen seal for the open date', async () => {
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  await renderApp();
  fireEvent.press(await screen.findByRole('button', CHECK_IN_BUTTON));
  fireEvent.press(await screen.findByRole('radio', { name: 'Seal 🔥' }));
  fireEvent.press(screen.getByLabelText('Check in'));
  await waitFor(() => expect(getSentCheckIns()).toMatchObject([{ seal: '🔥', date: TODAY }]));
});

test('shows the check-in before the server answers', async () => {
  let respond;
  apiMock.onPost('/checkins').reply(() => new Promise((resolve) => (respond = resolve)));
  await renderApp();
  await tapCheckIn();
  expect(screen.getByText('1 of 1 kept')).toBeOnTheScreen();
  await act(async () => respond([200, buildCheckIn()]));
});

test('sends a check-in made offline with its original time', async () => {
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  const app = await queueCheckInOffline();
  await app.setNow('2027-01-20T08:00:00Z');
  await app.setOnline(true);
  await waitFor(() =>
    expect(getSentCheckIns()).toMatchObject([{ checkedInAt: expect.stringMatching(TODAY) }]),
  );
});

test('retries with the same id after a server failure', async () => {
  apiMock.onPost('/checkins').replyOnce(503, { code: 'database_unavailable', message: '' });
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  await renderApp();
  await tapCheckIn();
  await advanceTimers(1000);
  const [firstRequest] = getSentCheckIns();
  expect(getSentCheckIns()).toEqual([firstRequest, firstRequest]);
});

test('doubles the delay between retries', async () => {
  apiMock.onPost('/checkins').reply(503, { code: 'database_unavailable', message: '' });
  await renderApp();
  await tapCheckIn();
  await advanceTimers(7500);
  expect(getSentCheckIns()).toHaveLength(4);
});

describe('a check-in that always gets a 500', () => {
  beforeEach(async () => {
    apiMock
      .onPost('/checkins')
      .reply(({ data }) =>
        JSON.parse(data).id === 'failing'
          ? [500, { code: 'internal_error', message: '' }]
          : [200, buildCheckIn()],
      );
    const app = await renderApp('/', { adapters: { network: createFakeNetwork(false) } });
    for (const id of ['failing', 'next']) {
      const request = { id, roundId: 'round-1', date: TODAY, seal: '🔥', checkedInAt: NOW };
      await act(() => enqueueCheckIn({ pactId: 'pact-1', pactTitle: 'Read 20 pages', request }));
    }
    await app.setOnline(true);
    await advanceTimers(500);
  });

  test('does not block the next one', () => {
    expect(checkInQueueStore.getValue()).toMatchObject([{ request: { id: 'failing' } }]);
  });

  test('is retried', async () => {
    const sentCount = getSentCheckIns().length;
    await advanceTimers(1000);
    expect(getSentCheckIns().slice(sentCount)).toMatchObject([{ id: 'failing' }]);
  });
});

test('keeps the queue across a restart', async () => {
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  (await queueCheckInOffline()).unmount();
  checkInQueueStore.unloadUser();
  await renderApp();
  await waitFor(() => expect(getSentCheckIns()).toHaveLength(1));
});

test('keeps the queue after a 401', async () => {
  apiMock.onPost('/checkins').reply(401, { code: 'unauthorized', message: '' });
  const app = await queueCheckInOffline();
  await app.setOnline(true);
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  await checkInQueueStore.loadUser('user-1');
  expect(checkInQueueStore.getValue()).toMatchObject([{ refusalCode: null }]);
});

test('another account sends nothing of the first account’s queue', async () => {
  (await queueCheckInOffline()).unmount();
  await renderApp('/', { session: buildSession({ user: buildUser({ id: 'user-2' }) }) });
  await advanceTimers(5000);
  expect(getSentCheckIns()).toEqual([]);
});

describe('a refused check-in', () => {
  const REASON = /didn’t count\. It came after that day’s deadline/;

  beforeEach(async () => {
    apiMock.onPost('/checkins').reply(422, { code: 'check_in_too_late', message: '' });
    await (await queueCheckInOffline()).setOnline(true);
  });

  test('stays visible with its reason', async () => {
    expect(await screen.findByText(REASON)).toBeOnTheScreen();
  });

  test('is not sent again', async () => {
    await advanceTimers(60_000);
    expect(getSentCheckIns()).toHaveLength(1);
  });

  test('disappears when dismissed', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));
    await waitFor(() => expect(screen.queryByText(REASON)).toBeNull());
  });
});
