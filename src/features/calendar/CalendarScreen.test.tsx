import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { checkInQueueStore } from '@/features/check-ins/model/checkInQueue';
import { useConnectivity } from '@/shared/api/connectivity';
import { apiMock } from '@test/apiMock';
import { buildCheckIn, buildCheer, buildFeedItem, buildHome, buildPact } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';
import { createCalendarReply } from '@test/calendarMock';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

const KEPT_TODAY = 'Today, Tuesday 19 January, kept';
const PENDING_ENTRY = { status: 'pending', checkIn: null };

function mockToday(entry, outcome = 'kept') {
  const day = buildCalendarDay({ outcome, entries: [buildCalendarEntry(entry)] });
  apiMock.onGet('/calendar').reply(createCalendarReply([day]));
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('selects today and shows its seal', async () => {
  mockToday({});
  await renderApp('/calendar');
  const cell = await screen.findByRole('radio', { name: KEPT_TODAY, checked: true });
  expect(cell).toHaveTextContent(/🔥/);
});

test('follows the clock past midnight', async () => {
  const app = await renderApp('/calendar');
  await app.setNow('2027-01-20T00:01:00Z');
  expect(await screen.findByText('Wednesday 20')).toBeOnTheScreen();
});

test('selects today for a date parameter that is invalid', async () => {
  await renderApp('/calendar?date=2027-02-31');
  expect(await screen.findByText('Tuesday 19')).toBeOnTheScreen();
});

test('pages to the previous month', async () => {
  await renderApp('/calendar');
  await pressButton('Previous month');
  expect(await screen.findByLabelText('Tuesday 1 December, nothing due')).toBeChecked();
});

test.each([
  ['/calendar', 120, 'Tuesday 1'],
  ['/calendar?date=2026-12-08', -120, 'Tuesday 19'],
  ['/calendar?date=2027-01-06', -120, 'Wednesday 6'],
  ['/calendar', 30, 'Tuesday 19'],
])('on %s, a swipe of %i points selects %s', async (url, translationX, expectedDay) => {
  await renderApp(url);
  await screen.findByRole('radio', { checked: true });
  await act(async () => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]));
  expect(screen.getByText(expectedDay)).toBeOnTheScreen();
});

test('goes back to today from another month', async () => {
  await renderApp('/calendar?date=2026-11-10');
  await pressButton('Back to today');
  expect(await screen.findByText('Tuesday 19')).toBeOnTheScreen();
});

test('does not page beyond the current month', async () => {
  await renderApp('/calendar');
  expect(await screen.findByLabelText('Next month')).toBeDisabled();
});

test('opens a pact of the selected day', async () => {
  mockToday({});
  const app = await renderApp('/calendar');
  await pressButton('Read 20 pages, Kept at 12:00');
  expect(app.getPathname()).toBe('/pact/pact-1');
});

test('lists kept pacts before days off', async () => {
  const offEntry = buildCalendarEntry({ roundId: 'round-2', status: 'off', checkIn: null });
  const day = buildCalendarDay({ entries: [offEntry, buildCalendarEntry()] });
  apiMock.onGet('/calendar').reply(createCalendarReply([day]));
  await renderApp('/calendar');
  const [firstRow] = await screen.findAllByLabelText(/^Read 20 pages/);
  expect(firstRow).toHaveTextContent(/Kept at/);
});

test('does not open a pact that the user has left', async () => {
  mockToday({ isMember: false });
  await renderApp('/calendar');
  await screen.findByText('Read 20 pages');
  expect(screen.queryByLabelText(/^Read 20 pages/)).toBeNull();
});

test('opens the review of the selected past week', async () => {
  const app = await renderApp('/calendar?date=2027-01-06');
  await pressButton('Your week in review, 4–10 January');
  expect(app.getPathname()).toBe('/week/2027-01-04');
});

test('announces the first review to a user with nothing to review', async () => {
  await renderApp('/calendar');
  expect(await screen.findByText('Arrives on Sunday at 19:00')).toBeOnTheScreen();
});

test('shows a live cheer', async () => {
  mockToday({});
  await renderApp('/calendar');
  await screen.findByLabelText(KEPT_TODAY);
  await emitSocketEvent('cheer:new', buildCheer());
  expect(await screen.findByText(/Nice one!/)).toBeOnTheScreen();
});

describe('a check-in from another device', () => {
  const listCalendarRequests = () => apiMock.history.get.filter(({ url }) => url === '/calendar');

  beforeEach(async () => {
    mockToday(PENDING_ENTRY, 'pending');
    await renderApp('/calendar');
    await screen.findByText('Still to do');
    apiMock.resetHistory();
    await emitSocketEvent('checkin:new', buildFeedItem({ checkIn: buildCheckIn() }));
  });

  test('shows at once', async () => {
    expect(await screen.findByLabelText(KEPT_TODAY)).toBeOnTheScreen();
  });

  test('causes no request', async () => {
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(listCalendarRequests()).toEqual([]);
  });

  test('is refetched on the next visit to the tab', async () => {
    await pressButton('Home');
    await pressButton('Calendar');
    await waitFor(() => expect(listCalendarRequests()).toHaveLength(1));
  });
});

test('removes the words of a friend who is blocked from the calendar', async () => {
  mockToday({ cheers: [buildCheer()] });
  apiMock.onPut('/blocks/user-2').reply(204);
  await renderApp('/calendar');
  await pressButton(/Theo/);
  mockToday({});
  await pressButton(/^Block Theo/);
  await pressButton('Block');
  await waitFor(() => expect(screen.queryByText(/Nice one!/)).toBeNull());
});

describe('a check-in made offline', () => {
  let app;

  beforeEach(async () => {
    mockToday(PENDING_ENTRY, 'pending');
    apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
    app = await renderApp('/');
    await screen.findByLabelText('Check in: Read 20 pages');
    await app.setOnline(false);
    await pressButton('Check in: Read 20 pages');
    await pressButton('Check in');
    await pressButton('Calendar');
  });

  test('shows at once', async () => {
    expect(await screen.findByLabelText(KEPT_TODAY)).toBeOnTheScreen();
  });

  test('stays after it is sent, before the refetch answers', async () => {
    apiMock.onGet('/calendar').reply(() => new Promise(() => {}));
    apiMock.onPost('/checkins').reply(200, buildCheckIn());
    await app.setOnline(true);
    await waitFor(() => expect(checkInQueueStore.getValue()).toEqual([]));
    expect(await screen.findByLabelText(KEPT_TODAY)).toBeOnTheScreen();
  });
});

test('offers a retry when the month fails to load', async () => {
  apiMock.onGet('/calendar').reply(500, { code: 'internal_error', message: 'The query failed.' });
  await renderApp('/calendar');
  await screen.findByText('This month didn’t load.', {}, { timeout: 20_000 });
  mockToday({});
  await pressButton('Try again');
  expect(await screen.findByLabelText(KEPT_TODAY)).toBeOnTheScreen();
});

test('reports an unreachable server once, above the grid', async () => {
  apiMock.onGet('/calendar').reply(() => new Promise(() => {}));
  await renderApp('/calendar');
  await screen.findByRole('progressbar', { name: 'Loading' });
  act(() => useConnectivity.setState({ isServerReachable: false }));
  expect(screen.getByText(/back online/)).toBeOnTheScreen();
  expect(screen.queryByText('You’re offline')).toBeNull();
});
