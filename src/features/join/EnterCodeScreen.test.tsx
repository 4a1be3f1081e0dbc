import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { apiMock } from '@test/apiMock';
import { buildInvite } from '@test/builders';
import { renderApp } from '@test/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

beforeEach(async () => {
  apiMock.onGet('/invites/K7M2QX').reply(200, buildInvite());
  apiMock.onGet('/invites/AAAAAA').reply(404, { code: 'invite_not_found', message: 'Unknown.' });
  await renderApp('/enter-code');
});

function submitCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Invite code or link'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Find invite' }));
}

function pasteText(text: string) {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  fireEvent.press(screen.getByRole('button', { name: 'Paste' }));
}

test('opens Join for a code in lower case with a hyphen', async () => {
  submitCode('k7m-2qx ');
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('opens Join for a pasted message', async () => {
  pasteText('Join me! https://example.com/join/K7M2QX');
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('says when the clipboard holds no invite', async () => {
  pasteText('milk, eggs');
  expect(await screen.findByText(/no invite on your clipboard/)).toBeOnTheScreen();
});

test('states the length when a code is too short', async () => {
  submitCode('K7M');
  expect(await screen.findByText(/A code has 6 letters and numbers/)).toBeOnTheScreen();
});

test('keeps an unknown code in the field', async () => {
  submitCode('AAAAAA');
  await screen.findByText(/No pact has that code/);
  expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('AAAAAA');
});
