import { fireEvent, screen } from '@testing-library/react-native';

import { shiftDate } from '@/features/history/model/calendarDates';
import { apiMock } from '@test/apiMock';
import { buildSession, TODAY } from '@test/builders';
import { createFakeHealth } from '@test/fakeHealth';
import { buildProUser } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';
import { simulateClueDays } from '@test/simulateClueDays';
import { storeMoods } from '@test/storedMoods';

const CLUE = 'Your mood was higher on days you tagged “Exercise”.';
const NOISE_DAYS = simulateClueDays(1);
const PLANTED_DAYS = simulateClueDays(1, { planted: { kind: 'tag', effect: 2 } });

const getDate = ({ dayIndex }) => shiftDate(TODAY, dayIndex - 89);

async function renderClues(days, adapters = {}) {
  await storeMoods(...days.map((day) => ({ date: getDate(day), mood: day.mood, tags: day.tags })));
  return renderApp('/mood-clues', { session: buildSession({ user: buildProUser() }), adapters });
}

test('leads a free user to the Paywall', async () => {
  await renderApp('/mood-clues');
  fireEvent.press(await screen.findByText('See Pro'));
  expect(await screen.findByText('Get to know your moods')).toBeOnTheScreen();
});

test('shows a clue with the days on each side', async () => {
  const dayCount = PLANTED_DAYS.filter(({ tags }) => tags.includes('exercise')).length;
  await renderClues(PLANTED_DAYS);
  expect(await screen.findByText(CLUE)).toBeOnTheScreen();
  expect(screen.getByLabelText(new RegExp(`^With the tag: ${dayCount} days`))).toBeOnTheScreen();
});

test('says when nothing stands out', async () => {
  await renderClues(NOISE_DAYS);
  expect(await screen.findByText('Nothing stands out')).toBeOnTheScreen();
});

test('says when there is nothing to compare', async () => {
  await renderClues(NOISE_DAYS.map((day) => ({ ...day, tags: [] })));
  expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('opens the calendar to add tags when there is nothing to compare', async () => {
  await renderClues(NOISE_DAYS.map((day) => ({ ...day, tags: [] })));
  fireEvent.press(await screen.findByText('Add tags'));
  expect(await screen.findByLabelText(/^Edit mood/)).toBeOnTheScreen();
});

test('counts a mood that is logged from the progress card', async () => {
  await renderClues(NOISE_DAYS.slice(0, 4));
  fireEvent.press(await screen.findByText('Add today’s mood'));
  fireEvent.press(await screen.findByLabelText('Great'));
  expect(await screen.findByText('5 of 21 days')).toBeOnTheScreen();
});

test('finds a step pattern once health is connected', async () => {
  const days = simulateClueDays(1, { planted: { kind: 'stepCount', effect: 2 } });
  const steps = days.map((day) => {
    const startMs = Date.parse(`${getDate(day)}T12:00:00Z`);
    return { startMs, endMs: startMs + 60_000, count: day.stepCount, sourceId: 'phone' };
  });
  await renderClues(days, { health: createFakeHealth({ steps }, 'undetermined') });
  fireEvent.press(await screen.findByText('Connect'));
  expect(await screen.findByText(/higher on days with at least .* steps/)).toBeOnTheScreen();
});

test('still shows clues when the pacts fail to load', async () => {
  apiMock.onGet('/calendar').reply(404, { code: 'not_found', message: 'Not found.' });
  await renderClues(PLANTED_DAYS);
  expect(await screen.findByText(/^Your pacts didn’t load/)).toBeOnTheScreen();
  expect(screen.getByText(CLUE)).toBeOnTheScreen();
});
