import { fireEvent, screen } from '@testing-library/react-native';

import { placePinStore } from '@/features/places/model/placePins';
import { apiMock } from '@test/apiMock';
import {
  answerCommonQuestions,
  answerWithText,
  confirmPact,
  mockCreatePact,
  pickDays,
  pressButtons,
} from '@test/newPactSteps';
import { renderApp } from '@test/renderApp';

const REGIONS = [
  { code: 'KR', name: 'South Korea' },
  { code: 'US', name: 'United States' },
];

beforeEach(async () => {
  mockCreatePact();
  apiMock.onGet('/holiday-regions').reply(200, { regions: REGIONS });
  await renderApp('/new-pact');
});

const goToWeighDays = () => pressButtons('Lose weight', 'Set it up my way', 'Continue');

async function goToHolidays() {
  await goToWeighDays();
  await pressButtons('Continue');
}

async function pinPlace() {
  await pressButtons('Be on time', 'Continue');
  await answerWithText('Place', 'Campus');
  await pressButtons('Pin the place');
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '37.5665, 126.978');
  await pressButtons('Save pin');
}

test('a wake-up pact takes its time from the picker', async () => {
  await pressButtons('Wake up early', 'Set it up my way', 'Continue', 'Up by 7:00');
  fireEvent.changeText(screen.getByLabelText('Time'), '05:45');
  await pressButtons('Done', 'Continue', 'Continue');
  await answerCommonQuestions();
  expect((await confirmPact()).terms.habit).toEqual({ type: 'wake', time: '05:45' });
});

test.each(['sugar', 'No sugar'])('giving up %j names the pact "No sugar"', async (subject) => {
  await pressButtons('Give something up');
  await answerWithText('Giving up', subject);
  await pressButtons('Use this setup', 'Bragging rights only');
  expect((await confirmPact()).terms.title).toBe('No sugar');
});

test('title ideas for a quit pact name what is given up', async () => {
  await pressButtons('Give something up');
  await answerWithText('Giving up', 'Sugar');
  await pressButtons('Set it up my way');
  expect(screen.getByRole('radio', { name: 'No Sugar Club' })).toBeOnTheScreen();
});

test('a weight pact sends the picked weigh days', async () => {
  await goToWeighDays();
  pickDays('Thursday', 'Sunday');
  await pressButtons('Continue');
  await answerCommonQuestions();
  expect((await confirmPact()).terms.days).toEqual([0, 1]);
});

test('at least one day is required', async () => {
  await goToWeighDays();
  pickDays('Monday', 'Thursday');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the weekly target stops at the number of days', async () => {
  await pressButtons('Work out', 'Set it up my way', 'Continue');
  pickDays('Monday', 'Tuesday', 'Wednesday', 'Thursday');
  await pressButtons('Continue');
  expect(screen.getByRole('button', { name: 'Increase Workouts a week' })).toBeDisabled();
});

test('a custom pact needs its habit', async () => {
  await pressButtons('Something else', 'Continue');
  expect(screen.getByText('Say what the habit is, or pick an idea.')).toBeOnTheScreen();
});

test('a custom pact takes a step goal', async () => {
  await pressButtons('Something else');
  await answerWithText('Habit', 'Walk outside');
  await pressButtons('Set it up my way', 'Continue', 'Increase Steps a day', 'Set this goal');
  await answerCommonQuestions();
  expect((await confirmPact()).terms.habit).toEqual({ type: 'custom', targetSteps: 8500 });
});

test('a title over the limit is refused with the limit', async () => {
  await pressButtons('Something else');
  await answerWithText('Habit', 'a'.repeat(41));
  expect(screen.getByText('Keep it to 40 characters.')).toBeOnTheScreen();
});

test('a punctuality pact stores its pin on the device only', async () => {
  await pinPlace();
  await pressButtons('Use this setup', 'Bragging rights only');
  const request = await confirmPact();
  expect(JSON.stringify(request)).not.toContain('37.5665');
  expect(placePinStore.listEntries()).toMatchObject([
    { pactId: request.id, coordinates: { latitude: 37.5665, longitude: 126.978 } },
  ]);
});

test('a punctuality pact can allow manual arrivals', async () => {
  await pinPlace();
  await pressButtons('Set it up my way', 'Continue', 'Take their word');
  await answerCommonQuestions();
  expect((await confirmPact()).terms.habit).toEqual({
    type: 'ontime',
    time: '09:00',
    placeName: 'Campus',
    allowManualArrival: true,
  });
});

test('holidays default to the device’s region', async () => {
  await goToHolidays();
  await pressButtons('Holidays off, United States', '7 days', 'Continue', 'Bragging rights only');
  expect((await confirmPact()).terms.holidayRegion).toBe('US');
});

test('another holiday region is found by search', async () => {
  await goToHolidays();
  await pressButtons('Use another country’s holidays');
  fireEvent.changeText(screen.getByLabelText('Country or region'), 'kor');
  await pressButtons('South Korea');
  expect(screen.getByText('Holidays off in South Korea')).toBeOnTheScreen();
});

test('a long list of regions is cut to its first 20', async () => {
  const regions = Array.from({ length: 25 }, (_, index) => ({
    code: `R${index}`,
    name: `Region ${index}`,
  }));
  apiMock.onGet('/holiday-regions').reply(200, { regions });
  await goToHolidays();
  await pressButtons('Use another country’s holidays');
  expect(await screen.findAllByText(/^Region \d+$/)).toHaveLength(20);
});

test('round lengths are the plan’s', async () => {
  await goToHolidays();
  await pressButtons('Holidays count');
  const buttons = screen.getAllByRole('button', { name: /^\d+ days$/ });
  const labels = buttons.map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(['3 days', '7 days', '14 days']);
});

test('the member limit stops at the plan’s', async () => {
  await goToHolidays();
  await pressButtons('Holidays count', '14 days', ...Array(8).fill('Increase Members'), 'Continue');
  expect(screen.getByText('Up to 12 of us')).toBeOnTheScreen();
});
