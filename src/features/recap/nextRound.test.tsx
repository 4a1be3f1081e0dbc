import { screen } from '@testing-library/react-native';

import type { User } from '@/shared/api/types';
import { apiMock } from '@test/apiMock';
import {
  buildHome,
  buildPact,
  buildPactRound,
  buildRecap,
  buildRound,
  buildSession,
  buildUser,
} from '@test/builders';
import { pressButtons } from '@test/newPactSteps';
import { buildProUser } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';

function renderRecap(user: User) {
  const pact = buildPact({ round: buildPactRound({ state: 'recap' }) });
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact] }));
  apiMock.onGet('/rounds/round-1/recap').reply(200, buildRecap());
  return renderApp('/pact/pact-1/recap/round-1', { session: buildSession({ user }) });
}

test('opens the Paywall for a free owner', async () => {
  await renderRecap(buildUser());
  await pressButtons('Next round · Pro');
  expect(await screen.findByText('Go again in one tap')).toBeOnTheScreen();
});

test('starts the next round in one tap with Pro', async () => {
  const round = buildRound({ index: 2, startDate: '2027-01-20' });
  apiMock.onPost('/rounds/round-1/next').reply(200, round);
  await renderRecap(buildProUser());
  await pressButtons('Next round');
  expect(await screen.findByText('Round 2 starts Wed 20 Jan')).toBeOnTheScreen();
});
