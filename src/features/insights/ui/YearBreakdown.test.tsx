import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildPactSummary, buildSession } from '@test/builders';
import { buildTotals } from '@test/calendarBuilders';
import { buildProUser, buildYearReport } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';
import { storeMoods } from '@test/storedMoods';

const TOTALS = buildTotals({ keptCount: 3, dueCount: 4, bestStreak: 2 });
const MONTHS = [
  { month: '2027-01', totals: TOTALS },
  { month: '2027-02', totals: buildTotals() },
];
const REPORT = buildYearReport({
  days: [{ date: '2027-01-18', outcome: 'kept' }],
  totals: TOTALS,
  months: MONTHS,
  pacts: [{ pact: buildPactSummary({ title: 'Run' }), totals: TOTALS, months: MONTHS }],
});

function renderYear(session = buildSession({ user: buildProUser() })) {
  apiMock.onGet(/\/years\/2027$/).reply(200, REPORT);
  return renderApp('/year/2027', { session });
}

test('tells a screen reader each month of a pact', async () => {
  await renderYear();
  expect(await screen.findByLabelText('January: 3 check-ins')).toBeOnTheScreen();
});

test('tells a screen reader each month’s mood', async () => {
  await storeMoods({ mood: 5 }, { date: '2027-02-01', mood: 2 });
  await renderYear();
  expect(await screen.findByLabelText('February: mood Low')).toBeOnTheScreen();
});

test('draws no mood trend from a single month', async () => {
  await storeMoods({ mood: 5 });
  await renderYear();
  await screen.findByText('January report');
  expect(screen.queryByText('Mood trend')).toBeNull();
});

test('opens the report of a month', async () => {
  await renderYear();
  fireEvent.press(await screen.findByText('January report'));
  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('leads a free user to the Paywall', async () => {
  await renderYear(buildSession());
  fireEvent.press(await screen.findByLabelText('Full year view, needs Pro'));
  expect(await screen.findByText('See your whole year')).toBeOnTheScreen();
});
