import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import {
  buildCheckIn,
  buildCheer,
  buildDay,
  buildFriend,
  buildHome,
  buildPact,
  buildPactRound,
} from '@test/builders';
import { buildMiss } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import { emitSocketConnect, emitSocketEvent } from '@test/socketMock';

const YESTERDAY = '2027-01-18';
const message = buildCheer({ checkInId: null, date: YESTERDAY, text: 'Fresh start today!' });

function mockHome({ hasUnseenMiss = true, lastKeptDate = YESTERDAY as string | null } = {}) {
  const days = [buildDay({ date: YESTERDAY, status: 'missed' }), buildDay()];
  const pact = buildPact({
    round: buildPactRound({ startDate: YESTERDAY, days }),
    members: [{ ...buildFriend(), lastKeptDate }],
  });
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact], hasUnseenMiss }));
}

function mockMisses(messages = [message]) {
  apiMock.onGet('/me/misses').reply(200, { misses: [buildMiss({ messages })] });
}

async function renderMissedDay(messages = [message], homeOptions = {}) {
  mockHome(homeOptions);
  mockMisses(messages);
  const app = await renderApp();
  await screen.findByLabelText('Why?');
  return app;
}

/** Renders Home without a miss, then lets the server report one. */
async function renderHomeBeforeMiss() {
  mockHome({ hasUnseenMiss: false });
  const app = await renderApp();
  fireEvent.press(await screen.findByLabelText('Check in: Read 20 pages'));
  mockHome();
  mockMisses();
  await emitSocketConnect();
  return app;
}

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(3000));

test('shows the friend’s message before the notice', async () => {
  await renderMissedDay();
  const texts = screen.getAllByText(/Fresh start|had no check-in/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Fresh start today!',
    'Read 20 pages had no check-in on Monday.',
  ]);
});

test('lets the pet speak when no friend has', async () => {
  await renderMissedDay([]);
  expect(screen.getByText(/One day doesn’t undo the rest/)).toBeOnTheScreen();
});

test('shows a message that arrives live', async () => {
  await renderMissedDay([]);
  mockMisses();
  await emitSocketEvent('cheer:new', message);
  expect(await screen.findByText('Fresh start today!')).toBeOnTheScreen();
});

test('offers to block the sender of a message', async () => {
  await renderMissedDay();
  fireEvent.press(screen.getByRole('button', { name: /Fresh start today!/ }));
  expect(await screen.findByLabelText(/^Block Theo/)).toBeOnTheScreen();
});

test('explains the window and the zone', async () => {
  await renderMissedDay();
  fireEvent.press(screen.getByLabelText('Why?'));
  expect(await screen.findByText('Open 0:00 to 23:59')).toBeOnTheScreen();
  expect(screen.getByText('UTC time')).toBeOnTheScreen();
});

test('replies on the friend’s latest check-in', async () => {
  await renderMissedDay();
  fireEvent.press(screen.getByLabelText('Reply'));
  fireEvent.press(await screen.findByLabelText(/^Send/));
  await waitFor(() =>
    expect(getRequestBodies('post', '/cheers')).toMatchObject([
      { targetUserId: 'user-2', date: YESTERDAY },
    ]),
  );
});

test('suggests thanks as a reply', async () => {
  await renderMissedDay();
  fireEvent.press(screen.getByLabelText('Reply'));
  expect(await screen.findByText('I needed that')).toBeOnTheScreen();
});

test('keeps a sent reply on screen without a socket event', async () => {
  apiMock.onPost('/cheers').reply(200, buildCheer({ checkInId: null }));
  await renderMissedDay();
  fireEvent.press(screen.getByLabelText('Reply'));
  fireEvent.changeText(await screen.findByDisplayValue(''), 'Thank you');
  fireEvent.press(screen.getByLabelText(/^Send/));
  await screen.findByText('Your kind word is on its way');
  expect(screen.getByText(/Thank you$/)).toBeOnTheScreen();
});

test('offers no reply to a friend without a check-in', async () => {
  await renderMissedDay([message], { lastKeptDate: null });
  expect(screen.queryByLabelText('Reply')).toBeNull();
});

test('marks the miss as seen after leaving', async () => {
  await renderMissedDay();
  fireEvent.press(screen.getByLabelText('On to today'));
  await waitFor(() =>
    expect(getRequestBodies('post', '/me/misses/seen')).toEqual([
      { misses: [{ roundId: 'round-1', date: YESTERDAY }] },
    ]),
  );
});

test('does not return when marking fails', async () => {
  apiMock.onPost('/me/misses/seen').networkError();
  const app = await renderMissedDay();
  fireEvent.press(screen.getByLabelText('On to today'));
  await emitSocketConnect();
  await runTimers();
  expect(app.getPathname()).toBe('/');
});

test('waits while the check-in sheet is open', async () => {
  const app = await renderHomeBeforeMiss();
  await runTimers();
  expect(app.getPathname()).toBe('/');
});

test('appears once the sheet has closed and the check-in is sent', async () => {
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  const app = await renderHomeBeforeMiss();
  fireEvent.press(screen.getByLabelText('Check in'));
  await runTimers();
  await runTimers();
  await waitFor(() => expect(app.getPathname()).toBe('/missed-day'));
});

test('waits while a check-in is unsent', async () => {
  apiMock.onPost('/checkins').reply(500, { code: 'internal_error', message: '' });
  const app = await renderHomeBeforeMiss();
  fireEvent.press(screen.getByLabelText('Check in'));
  await runTimers();
  await runTimers();
  expect(screen.queryByText('Seal your Tuesday')).toBeNull();
  expect(app.getPathname()).toBe('/');
});
