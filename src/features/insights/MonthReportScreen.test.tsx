import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildFriend, buildPactSummary, buildSession, TODAY } from '@test/builders';
import { buildTotals } from '@test/calendarBuilders';
import { buildMonthReport, buildProUser } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';
import { storeMoods } from '@test/storedMoods';

const LOCKED_TITLE = 'A closer look with Pro';
const TOTALS = buildTotals({ keptDayCount: 3, keptCount: 3, dueCount: 4, bestStreak: 2 });
const REPORT = buildMonthReport({
  firstYear: 2026,
  totals: TOTALS,
  previousTotals: buildTotals({ keptCount: 1, dueCount: 2 }),
  pacts: [{ pact: buildPactSummary({ title: 'Run' }), isMember: true, totals: TOTALS }],
  weekdays: [{ weekday: 1, keptCount: 3, dueCount: 4 }],
  supporters: [{ person: buildFriend(), cheerCount: 6 }],
});

function renderAsPro(path = '/report/2027-01', user = buildProUser()) {
  return renderApp(path, { session: buildSession({ user }) });
}

function mockReport(report = REPORT) {
  apiMock.onGet(`/insights/months/${report.month}`).reply(200, report);
}

test.each(['75%', 'Up 25 points from December', '6 cheers'])('shows “%s”', async (text) => {
  mockReport();
  await renderAsPro();
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each(['Run: kept 3 of 4', 'Mondays: kept 3 of 4', '19 January: mood Great'])(
  'tells a screen reader “%s”',
  async (label) => {
    mockReport();
    await storeMoods({ mood: 5 }, { date: '2026-12-31', mood: 1 });
    await renderAsPro();
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

test('switches to the month before', async () => {
  mockReport();
  mockReport(buildMonthReport({ month: '2026-12' }));
  await renderAsPro();
  await screen.findByText('75%');
  fireEvent.press(screen.getByLabelText('Previous month'));
  expect(await screen.findByText('A quiet month')).toBeOnTheScreen();
});

test('shows the current month for a parameter that is invalid', async () => {
  await renderAsPro('/report/2026-13');
  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('shows the error state when the report fails to load', async () => {
  await renderAsPro();
  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});

test('locks an open report when Pro lapses', async () => {
  mockReport();
  const app = await renderAsPro(undefined, buildProUser({ proUntil: `${TODAY}T13:00:00.000Z` }));
  await screen.findByText('75%');
  await app.setNow(`${TODAY}T13:00:01.000Z`);
  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('shows the lock instead of an error when the server refuses', async () => {
  const refusal = { code: 'pro_required_reports', message: 'Pro is required.' };
  apiMock.onGet('/insights/months/2027-01').reply(402, refusal);
  await renderAsPro();
  expect(await screen.findByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test.each([
  ['January report', 'See your whole year'],
  ['Mood clues', 'Get to know your moods'],
])('“%s” opens the Paywall when free', async (title, paywallTitle) => {
  await renderApp('/calendar');
  fireEvent.press(await screen.findByLabelText(`${title}, needs Pro`));
  expect(await screen.findByText(paywallTitle)).toBeOnTheScreen();
});
