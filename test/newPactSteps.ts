import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/shared/api/types';

import { apiMock, getRequestBodies } from './apiMock';
import { buildPact } from './builders';

export function mockCreatePact() {
  apiMock.onPost('/pacts').reply(({ data }) => [201, buildPact(JSON.parse(data))]);
}

export function getCreateRequests() {
  return getRequestBodies('post', '/pacts') as Schemas['CreatePactRequest'][];
}

/** Presses the buttons named `titles` in order. A name may continue with a caption. */
export async function pressButtons(...titles: string[]) {
  for (const title of titles) {
    const button = await screen.findByLabelText(new RegExp(`^${title}(,|$)`));
    await act(async () => fireEvent.press(button));
  }
}

export async function answerWithText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButtons('Continue');
}

export function pickDays(...toggledWeekdays: string[]) {
  fireEvent.press(screen.getByRole('radio', { name: 'Pick days' }));
  toggledWeekdays.forEach((name) => fireEvent.press(screen.getByRole('checkbox', { name })));
}

/** Accepts the defaults for holidays, round length and members, and chooses no money. */
export function answerCommonQuestions() {
  return pressButtons('Holidays count', '14 days', 'Continue', 'Bragging rights only');
}

/** Creates the pact, waits for the invite screen and returns the last request. */
export async function confirmPact() {
  await pressButtons('Create pact');
  await waitFor(() => screen.getByText('Your pact is ready!'));
  return getCreateRequests().at(-1)!;
}
