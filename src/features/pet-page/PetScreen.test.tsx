import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildFriend, buildPetSummary } from '@test/builders';
import { createFakeNetwork } from '@test/fakeAdapters';
import { buildPetDetail, buildTraitEvent } from '@test/petBuilders';
import { renderApp } from '@test/renderApp';

async function renderPetPage(overrides = {}) {
  apiMock.onGet('/me/pet').reply(200, buildPetDetail(overrides));
  const app = await renderApp('/pet');
  await screen.findByRole('heading', { name: 'Traits' });
  return app;
}

test('explains the personality', async () => {
  await renderPetPage({ summary: buildPetSummary({ personality: 'energetic' }) });
  expect(screen.getByText(/^Mochi bounds across the meadow/)).toBeOnTheScreen();
});

test('the pet sleeps at night', async () => {
  const app = await renderPetPage();
  await app.setNow('2027-01-19T23:00:00Z');
  expect(screen.getByRole('button', { name: 'Pet Mochi, who is asleep' })).toBeOnTheScreen();
});

test('shows a trait’s score on its meter', async () => {
  await renderPetPage({ scores: { energetic: 0, gentle: 0, curious: 15, disciplined: 0 } });
  expect(screen.getByRole('progressbar', { name: 'Curious' })).toHaveAccessibilityValue({
    now: 15,
  });
});

test('names the friend whose cheer raised a trait', async () => {
  const friend = buildFriend({ displayName: 'Ava' });
  await renderPetPage({ events: [buildTraitEvent({ cause: 'cheer', trait: 'gentle', friend })] });
  expect(screen.getByText('Cheered Ava')).toBeOnTheScreen();
});

test('expands a long list of events', async () => {
  await renderPetPage({ events: [...'1234567'].map((id) => buildTraitEvent({ id })) });
  fireEvent.press(screen.getByRole('button', { name: 'Show all' }));
  expect(screen.getAllByText('Checked in early')).toHaveLength(7);
});

test('says so when offline without cached data', async () => {
  await renderApp('/pet', { adapters: { network: createFakeNetwork(false) } });
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
