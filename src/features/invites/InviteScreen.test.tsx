import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { apiMock } from '@test/apiMock';
import { buildPact, buildPactDetail, buildTerms } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildJoinRequest } from '@test/requestBuilders';
import { emitSocketEvent } from '@test/socketMock';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const INVITE_URL = 'https://example.com/join/K7M2QX';

function renderInvite(detail = buildPactDetail(), query = '') {
  apiMock.onGet('/pacts/pact-1').reply(200, detail);
  return renderApp(`/pact/pact-1/invite${query}`);
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('shows the code, the link and the QR code', async () => {
  await renderInvite();
  expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
  expect(screen.getByText(INVITE_URL)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code of the invite link')).toBeOnTheScreen();
});

test.each([
  ['Copy code', 'K7M2QX', 'Code copied'],
  ['Copy link', INVITE_URL, 'Link copied'],
])('%s writes to the clipboard', async (buttonName, expectedText, confirmation) => {
  await renderInvite();
  await pressButton(buttonName);
  await screen.findByText(confirmation);
  expect(setStringAsync).toHaveBeenCalledWith(expectedText);
});

test('shares a message with the link', async () => {
  const { adapters } = await renderInvite();
  await pressButton('Share invite');
  expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(INVITE_URL));
});

test('lists who has joined', async () => {
  await renderInvite();
  expect(await screen.findByText('Theo')).toBeOnTheScreen();
});

test('shows a request as it arrives', async () => {
  await renderInvite();
  await screen.findByText('K7M2QX');
  apiMock
    .onGet('/pacts/pact-1')
    .reply(200, buildPactDetail({ joinRequests: [buildJoinRequest()] }));
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  expect(await screen.findByRole('button', { name: /Ava asks to join/ })).toBeOnTheScreen();
});

test('goes on to a new pact', async () => {
  const app = await renderInvite(buildPactDetail(), '?isNew=true');
  await pressButton('View pact');
  expect(app.getPathname()).toBe('/pact/pact-1');
});

test('warns when the pact is full', async () => {
  await renderInvite(
    buildPactDetail({ pact: buildPact({ terms: buildTerms({ maxMembers: 2 }) }) }),
  );
  expect(await screen.findByText(/Every seat is taken/)).toBeOnTheScreen();
});

test('withholds the code of an ended pact', async () => {
  await renderInvite(buildPactDetail({ pact: buildPact({ state: 'ended' }) }));
  await screen.findByText('This pact has ended');
  expect(screen.queryByText('K7M2QX')).toBeNull();
});

test('offers a new pact in place of an ended one', async () => {
  const app = await renderInvite(buildPactDetail({ pact: buildPact({ state: 'ended' }) }));
  await pressButton('Start a new pact');
  expect(app.getPathname()).toBe('/new-pact');
});

test('offers a retry when the pact does not load', async () => {
  await renderApp('/pact/pact-1/invite');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
