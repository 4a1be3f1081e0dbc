import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

const NEW_USER = buildUser({ displayName: null, pet: null });
const HATCHED_USER = buildUser({ displayName: 'Sam', pet: { species: 'cat', name: 'Miso' } });

const renderOnboarding = () => renderApp('/', { session: buildSession({ user: NEW_USER }) });

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitDisplayName(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Your name'), text);
  await pressButton('Continue');
}

async function advanceToPetName() {
  await submitDisplayName(' Sam ');
  fireEvent.press(await screen.findByRole('radio', { name: /^Cat/ }));
  await pressButton('Continue');
  await screen.findByLabelText('Pet’s name');
}

async function hatchPet() {
  await advanceToPetName();
  fireEvent.changeText(screen.getByLabelText('Pet’s name'), 'Miso ');
  await pressButton('Continue');
  await pressButton('Hatch Miso');
}

function mockSuccessfulSave() {
  apiMock.onPatch('/me').reply(200, { ...HATCHED_USER, pet: null });
  apiMock.onPut('/me/pet').reply(200, HATCHED_USER);
}

test('saves the trimmed names and the species', async () => {
  mockSuccessfulSave();
  await renderOnboarding();
  await hatchPet();
  await screen.findByText('Say hello to Miso!');
  expect(getRequestBodies('patch', '/me')).toEqual([{ displayName: 'Sam' }]);
  expect(getRequestBodies('put', '/me/pet')).toEqual([{ species: 'cat', name: 'Miso' }]);
});

test('plays a haptic when the pet hatches', async () => {
  mockSuccessfulSave();
  const app = await renderOnboarding();
  await hatchPet();
  await screen.findByText('Say hello to Miso!');
  expect(app.adapters.haptics.playEffect).toHaveBeenLastCalledWith('success');
});

test('opens Home after the hatch', async () => {
  mockSuccessfulSave();
  const app = await renderOnboarding();
  await hatchPet();
  await pressButton('Let’s go');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test.each([
  ['   ', 'Enter a name so friends know it’s you.'],
  ['a'.repeat(25), 'Keep it to 24 characters.'],
])('refuses the display name %j', async (text, expectedMessage) => {
  await renderOnboarding();
  await submitDisplayName(text);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('fills the pet’s name from a suggestion', async () => {
  await renderOnboarding();
  await advanceToPetName();
  fireEvent.press(screen.getByRole('radio', { name: 'Pebble' }));
  await screen.findByRole('radio', { name: 'Pebble', checked: true });
  expect(screen.getByLabelText('Pet’s name')).toHaveDisplayValue('Pebble');
});

test('keeps earlier answers when going back', async () => {
  await renderOnboarding();
  await advanceToPetName();
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /^Cat/ })).toBeChecked();
  await pressButton('Back');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam');
});

test('keeps unsubmitted text when going back', async () => {
  await renderOnboarding();
  await advanceToPetName();
  fireEvent.changeText(screen.getByLabelText('Pet’s name'), 'Mis');
  await pressButton('Back');
  await pressButton('Continue');
  expect(await screen.findByLabelText('Pet’s name')).toHaveDisplayValue('Mis');
});

if (Platform.OS === 'android') {
  test('goes to the previous step on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOnboarding();
    await advanceToPetName();
    act(() => void addListener.mock.lastCall?.[1]());
    expect(screen.getByText('Who’s in your egg?')).toBeOnTheScreen();
  });
}

test('hatches with the same answers after a failed save', async () => {
  apiMock.onPut('/me/pet').networkErrorOnce();
  mockSuccessfulSave();
  await renderOnboarding();
  await hatchPet();
  await screen.findByText(/We can’t reach Pawpact/);
  await pressButton('Hatch Miso');
  await screen.findByText('Say hello to Miso!');
  expect(getRequestBodies('put', '/me/pet').at(-1)).toEqual({ species: 'cat', name: 'Miso' });
});

test('resumes at the same step after a restart', async () => {
  const app = await renderOnboarding();
  await advanceToPetName();
  fireEvent.changeText(screen.getByLabelText('Pet’s name'), 'Mis');
  await screen.findByDisplayValue('Mis');
  app.unmount();
  await renderOnboarding();
  expect(await screen.findByLabelText('Pet’s name')).toHaveDisplayValue('Mis');
});

test('introduces a pet that the account already has', async () => {
  apiMock.onGet('/me').reply(200, HATCHED_USER);
  await renderOnboarding();
  expect(await screen.findByText('Say hello to Miso!')).toBeOnTheScreen();
});

test('signs out of a wrong account', async () => {
  apiMock.onPost('/auth/sign-out').reply(204);
  await renderOnboarding();
  await screen.findByText('Signed in as mina@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Not you? Sign out' }));
  expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen();
});
