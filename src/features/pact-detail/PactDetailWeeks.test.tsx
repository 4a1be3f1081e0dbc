import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueCheckIn } from '@/features/check-ins/model/checkInQueue';
import { queryClient } from '@/shared/api/queryClient';
import type { Day } from '@/shared/api/types';
import { apiMock } from '@test/apiMock';
import {
  buildCheckIn,
  buildDay,
  buildFeedItem,
  buildFriend,
  buildPact,
  buildPactRound,
  buildUser,
} from '@test/builders';
import { pressControl, renderPactDetail } from '@test/renderPactType';
import { emitSocketEvent } from '@test/socketMock';

const WEEK_URL = '/rounds/round-1/grid';
const SUNDAY = '2027-01-17';
const friendCheckIn = buildCheckIn({ id: 'sunday-check-in', userId: 'user-2', date: SUNDAY });

const listRequestedWeeks = () =>
  apiMock.history.get.filter(({ url }) => url === WEEK_URL).map(({ params }) => params.startDate);

function mockWeek(friendDay: Partial<Day> = {}): void {
  const day = buildDay({ date: SUNDAY, status: 'missed' });
  const rows = [
    { participantId: 'participant-1', userId: 'user-1', days: [day] },
    { participantId: 'participant-2', userId: 'user-2', days: [{ ...day, ...friendDay }] },
  ];
  apiMock.onGet(WEEK_URL).reply(200, { roundId: 'round-1', rows });
}

/** Today is in the third of five weeks. */
async function renderGrid() {
  const round = buildPactRound({ startDate: '2027-01-04', endDate: '2027-02-02' });
  const app = await renderPactDetail({ pact: buildPact({ round }) });
  await screen.findByText('This week');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return app;
}

beforeEach(() => mockWeek());

test('prefetches the weeks next to the shown one', async () => {
  await renderGrid();
  expect(listRequestedWeeks()).toEqual(['2027-01-11', '2027-01-25']);
});

test('shows a prefetched week in the same render as the press', async () => {
  await renderGrid();
  fireEvent.press(screen.getByLabelText('Previous week'));
  expect(screen.getByLabelText('Theo, Sunday 17 January: Missed')).toBeOnTheScreen();
});

test('explains a day of another week', async () => {
  await renderGrid();
  await pressControl('Previous week');
  await pressControl('Theo, Sunday 17 January: Missed');
  expect(screen.getByText(/No check-in came before 23:59/)).toBeOnTheScreen();
});

test('offers a retry for a week that failed to load', async () => {
  apiMock.onGet(WEEK_URL).reply(400, { code: 'invalid_request', message: '' });
  await renderGrid();
  await pressControl('Previous week');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('explains that a week that was never fetched needs a connection', async () => {
  const app = await renderGrid();
  await app.setOnline(false);
  await pressControl('Previous week');
  await pressControl('Previous week');
  expect(screen.getByText(/^These days aren’t on your phone yet/)).toBeOnTheScreen();
});

test('fetches the shown week when the connection returns', async () => {
  const app = await renderGrid();
  await app.setOnline(false);
  await pressControl('Previous week');
  await pressControl('Previous week');
  expect(listRequestedWeeks()).not.toContain('2027-01-04');
  await app.setOnline(true);
  await waitFor(() => expect(listRequestedWeeks()).toContain('2027-01-04'));
});

test('writes a live check-in into a cached week', async () => {
  await renderGrid();
  apiMock.onGet(WEEK_URL).reply(() => new Promise(() => {}));
  const item = buildFeedItem({ person: buildFriend(), checkIn: friendCheckIn });
  await emitSocketEvent('checkin:new', item);
  await pressControl('Previous week');
  expect(screen.getByLabelText('Theo, Sunday 17 January: Kept')).toBeOnTheScreen();
});

test('removes an undone check-in from a cached week', async () => {
  mockWeek({ status: 'kept', checkIn: { ...friendCheckIn, wasChallenged: false } });
  await renderGrid();
  apiMock.onGet(WEEK_URL).reply(() => new Promise(() => {}));
  await emitSocketEvent('checkin:undone', friendCheckIn);
  await pressControl('Previous week');
  expect(screen.getByLabelText('Theo, Sunday 17 January: Missed')).toBeOnTheScreen();
});

test('shows a queued check-in in a cached week', async () => {
  const app = await renderGrid();
  await app.setOnline(false);
  apiMock.onPost('/checkins').networkError();
  const checkedInAt = `${SUNDAY}T20:00:00.000Z`;
  const request = { id: 'queued', roundId: 'round-1', date: SUNDAY, seal: '🐾', checkedInAt };
  await act(() => enqueueCheckIn({ request, pactId: 'pact-1', pactTitle: 'Read 20 pages' }));
  await pressControl('Previous week');
  expect(screen.getByLabelText('You, Sunday 17 January: Kept')).toBeOnTheScreen();
});

test('a block removes the member’s check-in from a week that is not shown', async () => {
  mockWeek({ status: 'kept', checkIn: { ...friendCheckIn, wasChallenged: false } });
  await renderGrid();
  mockWeek({ status: 'hidden' });
  apiMock.onGet('/me').reply(200, buildUser({ contentVersion: 1 }));
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  await waitFor(() =>
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(friendCheckIn.id),
  );
});
