import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildDay, buildHome, buildPactRound, TODAY } from '@test/builders';
import { buildInterval, createFakeHealth } from '@test/fakeHealth';
import { buildMiss } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import { buildHabitPact } from '@test/renderPactType';

/** Sleep data proves today's wake-up miss (a Tuesday). Monday's miss is final. */
beforeEach(async () => {
  const window = { opensAt: `${TODAY}T04:00:00.000Z`, closesAt: `${TODAY}T07:15:00.000Z` };
  const days = [buildDay({ ...window, status: 'missed' })];
  const round = buildPactRound({ hasHealthCheckIns: true, days });
  const pacts = [buildHabitPact({ type: 'wake', time: '07:00' }, { round })];
  apiMock.onGet('/home').reply(200, buildHome({ pacts, hasUnseenMiss: true }));
  apiMock.onGet('/me/misses').reply(200, { misses: [buildMiss(), buildMiss({ date: TODAY })] });
  const health = createFakeHealth({ sleep: [buildInterval('00:00', '06:48')] });
  await renderApp('/', { adapters: { health } });
});

test('shows a final miss while another is recoverable', async () => {
  expect(await screen.findByText(/had no check-in on Monday/)).toBeOnTheScreen();
});

test('omits the recoverable miss', async () => {
  expect(await screen.findByText(/had no check-in/)).not.toHaveTextContent(/Tuesday/);
});
