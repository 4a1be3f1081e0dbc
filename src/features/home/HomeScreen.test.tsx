import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import {
  buildCheckIn,
  buildDay,
  buildFeedItem,
  buildFriend,
  buildHome,
  buildPact,
  buildPactRound,
  TODAY,
} from '@test/builders';
import { createFakeClock, createFakeNetwork } from '@test/fakeAdapters';
import { buildChallenge } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import { buildJoinRequest } from '@test/requestBuilders';
import { emitSocketConnect, emitSocketEvent } from '@test/socketMock';

const countHomeRequests = () => apiMock.history.get.filter(({ url }) => url === '/home').length;

async function renderHome(home = buildHome({ pacts: [buildPact()] }), options = {}) {
  apiMock.onGet('/home').reply(200, home);
  const app = await renderApp('/', options);
  await screen.findByRole('heading', { name: 'Today' });
  return app;
}

test('offers the first pact when there is none', async () => {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Start your first pact' }));
  expect(app.getPathname()).toBe('/new-pact');
});

test('shows the streak', async () => {
  await renderHome(buildHome({ pacts: [buildPact()], streak: { count: 12, lastKeptDate: TODAY } }));
  expect(screen.getByLabelText('12-day streak')).toBeOnTheScreen();
});

test('opens the requests of an owner’s pact', async () => {
  const app = await renderHome(
    buildHome({ pacts: [buildPact()], joinRequests: [buildJoinRequest()] }),
  );
  fireEvent.press(screen.getByRole('button', { name: /Ava asks to join Read 20 pages/ }));
  expect(app.getPathname()).toBe('/pact/pact-1/requests');
});

test('shows a friend’s check-in without a request', async () => {
  await renderHome();
  const requestCount = countHomeRequests();
  await emitSocketEvent('checkin:new', buildFeedItem({ person: buildFriend() }));
  await screen.findByText('1 of 2 checked in');
  expect(countHomeRequests()).toBe(requestCount);
});

test('counts the members instead of check-ins before the window opens', async () => {
  const days = [buildDay({ opensAt: `${TODAY}T18:00:00.000Z` })];
  await renderHome(buildHome({ pacts: [buildPact({ round: buildPactRound({ days }) })] }));
  expect(screen.getByText('2 members')).toBeOnTheScreen();
});

test('offers the new day’s check-in when midnight passes', async () => {
  const days = [
    buildDay({ status: 'kept', checkIn: buildCheckIn() }),
    buildDay({ date: '2027-01-20' }),
  ];
  await renderHome(buildHome({ pacts: [buildPact({ round: buildPactRound({ days }) })] }), {
    adapters: { clock: createFakeClock(`${TODAY}T23:59:00Z`) },
  });
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(screen.getByRole('button', { name: 'Check in: Read 20 pages' })).toBeOnTheScreen();
});

test('refetches when a window closes', async () => {
  const days = [buildDay({ closesAt: `${TODAY}T12:15:00.000Z` })];
  const app = await renderHome(
    buildHome({ pacts: [buildPact({ round: buildPactRound({ days }) })] }),
  );
  const requestCount = countHomeRequests();
  await app.setNow(`${TODAY}T12:15:01Z`);
  await waitFor(() => expect(countHomeRequests()).toBe(requestCount + 1));
});

test('refetches on foreground', async () => {
  await renderHome();
  const requestCount = countHomeRequests();
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(countHomeRequests()).toBe(requestCount + 1));
});

test('refetches when the socket reconnects', async () => {
  await renderHome();
  const requestCount = countHomeRequests();
  await emitSocketConnect();
  await waitFor(() => expect(countHomeRequests()).toBe(requestCount + 1));
});

test('says so when offline without cached data', async () => {
  await renderApp('/', { adapters: { network: createFakeNetwork(false) } });
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('offers a retry after a failed load', async () => {
  apiMock.onGet('/home').reply(500, { code: 'internal_error', message: '' });
  await renderApp();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('opens a vote from its banner', async () => {
  const app = await renderHome(buildHome({ pacts: [buildPact()], challenges: [buildChallenge()] }));
  fireEvent.press(screen.getByText('Vote'));
  expect(app.getPathname()).toBe('/vote/challenge-1');
});

describe('with three banners', () => {
  const joinRequests = ['a', 'b', 'c'].map((pactId) => buildJoinRequest({ pactId }));

  test('shows two', async () => {
    await renderHome(buildHome({ pacts: [buildPact()], joinRequests }));
    expect(screen.getAllByText('Review')).toHaveLength(2);
  });

  test('unfolds the rest', async () => {
    await renderHome(buildHome({ pacts: [buildPact()], joinRequests }));
    fireEvent.press(screen.getByLabelText('1 more'));
    expect(screen.getAllByText('Review')).toHaveLength(3);
  });
});
