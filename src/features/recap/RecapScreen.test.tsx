import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import {
  buildFriend,
  buildRecap,
  buildRound,
  buildStanding,
  buildTerms,
  NOW,
} from '@test/builders';
import { buildChallenge } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';

const RECAP_PATH = '/pact/pact-1/recap/round-1';

async function renderRecap(overrides: Parameters<typeof buildRecap>[0]) {
  apiMock.onGet('/rounds/round-1/recap').reply(200, buildRecap(overrides));
  await renderApp(RECAP_PATH);
  await screen.findByText('Round 1 recap');
}

test('shows the forfeit as typed', async () => {
  const terms = buildTerms({ stakes: { text: '<b>Tacos</b>', amountNote: '$20' } });
  await renderRecap({ pact: { ...buildRecap().pact, terms } });
  expect(screen.getByText('<b>Tacos</b> ($20)')).toBeOnTheScreen();
});

test.each(['treaters', 'nobody', 'everyone'] as const)(
  'never says “owes” or “treats” without stakes, for the outcome %s',
  async (outcome) => {
    await renderRecap({ outcome });
    expect(screen.queryByText(/\b(owe|treat|forfeit)/i)).toBeNull();
  },
);

test('keeps a member who left in the standings', async () => {
  const standing = buildStanding({
    person: buildFriend(),
    hasLeft: true,
    rank: 2,
    keptCount: 1,
    missCount: 2,
  });
  await renderRecap({ standings: [standing] });
  expect(screen.getByLabelText('Rank 2, Theo, kept 1 of 3, Left, 2 misses')).toBeOnTheScreen();
});

test('names a deleted account as a former member', async () => {
  await renderRecap({ standings: [buildStanding({ person: null })] });
  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

test('announces a revised result', async () => {
  await renderRecap({ revisedAt: NOW });
  expect(screen.getByText(/This result changed on Tue 19 Jan/)).toBeOnTheScreen();
});

test('marks the result as provisional during voting', async () => {
  await renderRecap({ round: buildRound({ state: 'voting' }) });
  expect(screen.getByText(/can still change/)).toBeOnTheScreen();
});

test('explains a recap that the server refuses', async () => {
  await renderApp(RECAP_PATH);
  expect(await screen.findByText('This recap isn’t here')).toBeOnTheScreen();
});

test('lists the votes that hold the result', async () => {
  await renderRecap({ round: buildRound({ state: 'voting' }), challenges: [buildChallenge()] });
  expect(screen.getByText(/^Theo’s check-in .* is up for a vote$/)).toBeOnTheScreen();
});

test('says that a closed round is final', async () => {
  await renderRecap({ round: buildRound({ state: 'closed', settlesAt: null }) });
  expect(screen.getByText(/its result is final/)).toBeOnTheScreen();
});

test('lists a member’s missed dates without the pact’s grid', async () => {
  const misses = [{ date: '2027-01-04', kind: 'missed_day', missCount: 1 } as const];
  await renderRecap({ standings: [buildStanding({ missCount: 1, misses })] });
  fireEvent.press(screen.getByRole('button', { name: /You, .* 1 miss$/ }));
  expect(await screen.findByText('Monday 4 January')).toBeOnTheScreen();
});
