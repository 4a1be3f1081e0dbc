import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { apiMock } from '@test/apiMock';
import { buildPact } from '@test/builders';
import {
  answerWithText,
  confirmPact,
  getCreateRequests,
  mockCreatePact,
  pressButtons,
} from '@test/newPactSteps';
import { renderApp } from '@test/renderApp';

async function renderSuggestedChat() {
  const app = await renderApp('/new-pact');
  await pressButtons('Wake up early', 'Use this setup');
  return app;
}

async function chooseForfeit(text: string) {
  await pressButtons('They treat the rest');
  await answerWithText('The treat', text);
}

test('shows the progress', async () => {
  await renderSuggestedChat();
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
});

test('creates the suggested pact', async () => {
  mockCreatePact();
  await renderSuggestedChat();
  await pressButtons('Bragging rights only');
  expect((await confirmPact()).terms).toEqual({
    title: 'Early Birds',
    habit: { type: 'wake', time: '07:00' },
    days: [1, 2, 3, 4, 5],
    holidayRegion: null,
    roundDays: 14,
    maxMembers: 6,
    stakes: null,
  });
});

test('sends the forfeit and its amount, trimmed', async () => {
  mockCreatePact();
  await renderSuggestedChat();
  await pressButtons('They treat the rest');
  fireEvent.press(screen.getByRole('radio', { name: 'Pizza night' }));
  await answerWithText('Amount (optional)', ' $20 ');
  expect((await confirmPact()).terms.stakes).toEqual({ text: 'Pizza night', amountNote: '$20' });
});

test('refuses a blank forfeit', async () => {
  await renderSuggestedChat();
  await chooseForfeit('  ');
  expect(screen.getByText('Say what the treat is, or pick an idea.')).toBeOnTheScreen();
});

test('keeps later answers when an earlier one is edited', async () => {
  mockCreatePact();
  await renderApp('/new-pact');
  await pressButtons('Something else');
  await answerWithText('Habit', 'Read');
  await pressButtons('Use this setup');
  await chooseForfeit('Cake');
  await pressButtons('Change answer: Read');
  await answerWithText('Habit', 'Write');
  expect((await confirmPact()).terms).toMatchObject({ title: 'Write', stakes: { text: 'Cake' } });
});

test('keeps typed text while an earlier answer is open', async () => {
  await renderSuggestedChat();
  await pressButtons('They treat the rest');
  fireEvent.changeText(screen.getByLabelText('The treat'), 'Dumpl');
  await pressButtons('Change answer: Use this setup', 'Keep my answer');
  expect(screen.getByLabelText('The treat')).toHaveDisplayValue('Dumpl');
});

test('keeps a typed forfeit after Back', async () => {
  await renderSuggestedChat();
  await pressButtons('They treat the rest');
  fireEvent.changeText(screen.getByLabelText('The treat'), 'Dumplings');
  await pressButtons('Back', 'They treat the rest');
  expect(screen.getByLabelText('The treat')).toHaveDisplayValue('Dumplings');
});

test('retries a failed request with the same id and terms', async () => {
  apiMock.onPost('/pacts').networkError();
  await renderSuggestedChat();
  await pressButtons('Bragging rights only', 'Create pact');
  await screen.findByText(/I’ve kept all your answers/);
  mockCreatePact();
  await pressButtons('Try again');
  await screen.findByText('Your pact is ready!');
  const [firstRequest, secondRequest] = getCreateRequests();
  expect(secondRequest).toEqual(firstRequest);
});

test('says when an edit came after the pact was created', async () => {
  apiMock.onPost('/pacts').timeout();
  await renderSuggestedChat();
  await pressButtons('Bragging rights only', 'Create pact');
  await pressButtons('Change answer: Bragging rights only', 'They treat the rest');
  fireEvent.changeText(screen.getByLabelText('The treat'), 'Dumplings');
  apiMock.onPost('/pacts').reply(201, buildPact(getCreateRequests()[0]));
  await pressButtons('Continue', 'Create pact');
  expect(await screen.findByText(/the pact has your earlier answers/)).toBeOnTheScreen();
});

test('closes at once without answers', async () => {
  const app = await renderApp('/new-pact');
  await screen.findByText('What shall we keep together?');
  await pressButtons('Close');
  expect(app.getPathname()).toBe('/');
});

test('asks before a back gesture discards answers', async () => {
  await renderSuggestedChat();
  act(() => router.back());
  await pressButtons('Keep going');
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
});

test('closes once discarding is confirmed', async () => {
  const app = await renderSuggestedChat();
  await pressButtons('Close', 'Leave');
  expect(app.getPathname()).toBe('/');
});
