import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildSession } from '@test/builders';
import { buildTotals, buildYearSummary } from '@test/calendarBuilders';
import { buildProUser } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';
import { storeMoods } from '@test/storedMoods';

const JANUARY_LABEL = 'January: 2 days kept, 1 day missed';

function buildActiveYear(overrides) {
  const totals = buildTotals({ keptDayCount: 2, keptCount: 3, dueCount: 4, bestStreak: 2 });
  const [january, ...otherMonths] = buildYearSummary().months;
  const days = ['kept', 'kept', 'missed'].map((outcome, index) => ({
    date: `2027-01-1${index}`,
    outcome,
  }));
  return buildYearSummary({
    totals,
    days,
    months: [{ ...january, totals }, ...otherMonths],
    ...overrides,
  });
}

function renderYear(summary, path = '/year/2027') {
  apiMock.onGet('/calendar/years/2027').reply(200, summary);
  return renderApp(path);
}

test.each(['Best streak: 2 days', 'Kept: 75%', JANUARY_LABEL, 'January: 2 days kept'])(
  'tells a screen reader “%s”',
  async (label) => {
    await renderYear(buildActiveYear());
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

test('hides the months to come from a screen reader', async () => {
  await renderYear(buildActiveYear());
  await screen.findByLabelText(JANUARY_LABEL);
  expect(screen.queryByLabelText(/^February/)).toBeNull();
});

test('opens a month on the calendar', async () => {
  await renderYear(buildActiveYear());
  fireEvent.press(await screen.findByLabelText(JANUARY_LABEL));
  expect(await screen.findByText('Friday 1')).toBeOnTheScreen();
});

test('counts only the moods of the year', async () => {
  await storeMoods({ mood: 5 }, { date: '2026-12-31', mood: 5 });
  await renderYear(buildYearSummary());
  expect(await screen.findByLabelText('Great: 1 day')).toBeOnTheScreen();
});

test('pages a Pro user back to the year of the first round', async () => {
  apiMock.onGet('/calendar/years/2026').reply(200, buildYearSummary({ year: 2026 }));
  apiMock.onGet('/calendar/years/2027').reply(200, buildActiveYear({ firstYear: 2026 }));
  await renderApp('/year/2027', { session: buildSession({ user: buildProUser() }) });
  await screen.findByLabelText(JANUARY_LABEL);
  fireEvent.press(screen.getByLabelText('Previous year'));
  expect(await screen.findByText('A blank page, for now')).toBeOnTheScreen();
});

test('locks a past year for a free user', async () => {
  await renderYear(buildActiveYear({ firstYear: 2026 }));
  await screen.findByLabelText(JANUARY_LABEL);
  fireEvent.press(screen.getByLabelText('Previous year'));
  expect(await screen.findByText('Every year, with Pro')).toBeOnTheScreen();
});

test('does not request a past year for a free user', async () => {
  await renderApp('/year/2026');
  await screen.findByText('Every year, with Pro');
  expect(apiMock.history.get.map(({ url }) => url)).not.toContain('/calendar/years/2026');
});

test('locks a past year that the server refuses', async () => {
  apiMock.onGet('/calendar/years/2026').reply(402, { code: 'pro_required_reports', message: '' });
  await renderApp('/year/2026', { session: buildSession({ user: buildProUser() }) });
  expect(await screen.findByText('Every year, with Pro')).toBeOnTheScreen();
});

test('shows the current year for a parameter that is invalid', async () => {
  await renderYear(buildActiveYear(), '/year/soon');
  expect(await screen.findByLabelText(JANUARY_LABEL)).toBeOnTheScreen();
});

test('shows the empty state without days or moods', async () => {
  await renderYear(buildYearSummary());
  expect(await screen.findByText('A blank page, for now')).toBeOnTheScreen();
});

test('shows the error state when the year fails to load', async () => {
  await renderApp('/year/2027');
  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});
