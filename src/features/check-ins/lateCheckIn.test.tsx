import { screen } from '@testing-library/react-native';

import { buildDay, buildPactRound, TODAY } from '@test/builders';
import { buildInterval, createFakeHealth } from '@test/fakeHealth';
import { buildHabitPact, renderCheckInSheet } from '@test/renderPactType';

const missedDay = buildDay({
  opensAt: `${TODAY}T04:00:00.000Z`,
  closesAt: `${TODAY}T07:15:00.000Z`,
  status: 'missed',
});
const round = buildPactRound({ hasHealthCheckIns: true, days: [missedDay] });
const pact = buildHabitPact({ type: 'wake', time: '07:00' }, { round });

async function renderLateSheet(wakeTime: string): Promise<void> {
  const health = createFakeHealth({ sleep: [buildInterval('00:00', wakeTime)] });
  await renderCheckInSheet(pact, { health });
  await screen.findByText(/^You woke at/);
}

test('offers the seals when sleep ended before the deadline', async () => {
  await renderLateSheet('06:48');
  expect(screen.getAllByRole('radio')).not.toHaveLength(0);
});

test('offers no seal when sleep ended after the deadline', async () => {
  await renderLateSheet('07:50');
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});
