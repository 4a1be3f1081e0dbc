import { screen } from '@testing-library/react-native';

import { buildFriend, buildGridRow } from '@test/builders';
import { buildHabitPact, fillField, pressControl, renderPactDetail } from '@test/renderPactType';

const pact = buildHabitPact({ type: 'weight' });

function buildMemberRow(displayName, weightPctChange) {
  return buildGridRow({
    participantId: displayName,
    person: buildFriend({ id: displayName, displayName }),
    weightPctChanges: [weightPctChange, null, null],
  });
}

test('has an empty state before the first weigh-in', async () => {
  await renderPactDetail({ pact });
  expect(await screen.findByText('No weigh-ins yet')).toBeOnTheScreen();
});

test('reads out the viewer, then the others by percentage', async () => {
  const grid = [buildMemberRow('Ada', 0.4), buildMemberRow('Theo', -2.5), buildGridRow()];
  await renderPactDetail({ pact, grid });
  expect((await screen.findAllByRole('listitem')).map((row) => row.props['aria-label'])).toEqual([
    'You: No weigh-in yet',
    'Theo: −2.5% on 19 January',
    'Ada: +0.4% on 19 January',
  ]);
});

test('collapses the legend of 30 members', async () => {
  const grid = Array.from({ length: 30 }, (_, index) => buildMemberRow(`Member ${index}`, -1));
  await renderPactDetail({ pact, grid });
  expect(await screen.findAllByRole('listitem')).toHaveLength(5);
});

test('saves a baseline before the round starts', async () => {
  await renderPactDetail({ pact: { ...pact, state: 'recruiting', round: null }, grid: [] });
  await pressControl('Your starting weight, Not set on this phone yet');
  await fillField('Starting weight', '176');
  await pressControl('Save');
  expect(await screen.findByText('Kept on this phone only')).toBeOnTheScreen();
});

describe('a change of unit', () => {
  async function openSavedBaseline() {
    await renderPactDetail({ pact });
    await pressControl('Your starting weight, Not set on this phone yet');
    await fillField('Starting weight', '176');
    await pressControl('Save');
    await pressControl('Your starting weight, Kept on this phone only');
  }

  test('converts the saved baseline', async () => {
    await openSavedBaseline();
    await pressControl('kg');
    expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('79.83');
  });

  test('leaves a typed baseline as it is', async () => {
    await openSavedBaseline();
    await fillField('Starting weight', '78');
    await pressControl('kg');
    expect(screen.getByLabelText('Starting weight')).toHaveDisplayValue('78');
  });
});
