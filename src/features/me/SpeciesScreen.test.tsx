import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { pressButtons } from '@test/newPactSteps';
import { buildProUser } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';

async function selectPanda(user = buildProUser()) {
  const app = await renderApp('/me/species', { session: buildSession({ user }) });
  fireEvent.press(await screen.findByRole('radio', { name: /^Panda/ }));
  return app;
}

async function savePandaFromMe() {
  await renderApp('/me', { session: buildSession({ user: buildProUser() }) });
  await pressButtons('Species, Shiba');
  fireEvent.press(await screen.findByRole('radio', { name: /^Panda/ }));
  await pressButtons('Save');
}

test('opens the Paywall from a locked species', async () => {
  await selectPanda(buildUser());
  expect(await screen.findByText('Meet rabbit and panda')).toBeOnTheScreen();
});

test('changes the species and keeps the name', async () => {
  apiMock.onPut('/me/pet').reply(200, buildProUser());
  await selectPanda();
  await pressButtons('Save');
  await screen.findByText('Mochi has a new look!');
  expect(getRequestBodies('put', '/me/pet')).toEqual([{ species: 'panda', name: 'Mochi' }]);
});

test('shows the new species before the server answers', async () => {
  apiMock.onPut('/me/pet').reply(() => new Promise(() => {}));
  await savePandaFromMe();
  expect(await screen.findByLabelText('Species, Panda')).toBeOnTheScreen();
});

test('confirms nothing before the server answers', async () => {
  apiMock.onPut('/me/pet').reply(() => new Promise(() => {}));
  await savePandaFromMe();
  await screen.findByLabelText('Species, Panda');
  expect(screen.queryByText('Mochi has a new look!')).toBeNull();
});

test('shows the old species again when saving fails', async () => {
  apiMock.onPut('/me/pet').reply(500, { code: 'internal_error' });
  await savePandaFromMe();
  await screen.findByText(/^Something went wrong/);
  expect(await screen.findByLabelText('Species, Shiba')).toBeOnTheScreen();
});

test('warns a lapsed user before they give up a Pro species', async () => {
  await selectPanda(buildUser({ pet: { name: 'Mochi', species: 'panda' } }));
  expect(screen.getByText(/changing back needs Pro/)).toBeOnTheScreen();
});

test('answers a Pro limit with the Paywall and no toast', async () => {
  apiMock.onPut('/me/pet').reply(402, { code: 'pro_required_species', message: '' });
  await selectPanda();
  await pressButtons('Save');
  await screen.findByText('Pawpact Pro');
  expect(screen.queryByText('That pet comes with Pro.')).toBeNull();
});

test('answers any other 403 with a toast and no Paywall', async () => {
  apiMock.onPut('/me/pet').reply(403, { code: 'owner_required', message: '' });
  const app = await selectPanda();
  await pressButtons('Save');
  await screen.findByText('Only the pact’s owner can do that.');
  expect(app.getPathname()).not.toBe('/paywall');
});
