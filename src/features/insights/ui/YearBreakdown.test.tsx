import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildPactSummary, buildSession } from '@test/builders';
import { buildTotals } from '@test/calendarBuilders';
import { buildProUser, buildYearReport } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';
import { storeMoods } from '@test/storedMoods';

const TOTALS = buildTotals({ keptCount: 3, dueCount: 4, bestStreak: 2 });
const MONTHS = [{ month: '2027-01', totals: TOTALS }];
const REPORT = buildYearReport({
  totals: TOTALS,
  months: MONTHS,
  pacts: [{ pact: buildPactSummary({ title: 'Run' }), totals: TOTALS, months: MONTHS }],
});

async function renderYear(session = buildSession({ user: buildProUser() })) {
  apiMock.onGet(/\/years\/2027$/).reply(200, REPORT);
  await storeMoods({ mood: 5 });
  return renderApp('/year/2027', { session });
}

test.each(['Run, check-ins each month: January 3', 'Mood trend: January Great'])(
  'tells a screen reader “%s”',
  async (label) => {
    await renderYear();
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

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
