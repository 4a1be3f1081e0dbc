import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import {
  buildCheckIn,
  buildDay,
  buildFriend,
  buildGridRow,
  buildHome,
  buildPact,
  buildPactDetail,
  buildPactRound,
  buildRound,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildJoinRequest } from '@test/requestBuilders';
import { emitSocketEvent } from '@test/socketMock';

async function renderDetail(overrides: Parameters<typeof buildPactDetail>[0] = {}) {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail(overrides));
  const app = await renderApp('/pact/pact-1');
  await screen.findByRole('heading', { name: 'Read 20 pages' });
  return app;
}

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

test('puts the time left in the check-in button', async () => {
  await renderDetail();
  expect(screen.getByRole('button', { name: 'Check in · 12 h left' })).toBeEnabled();
});

test('shows the status as a disabled button when there is no action', async () => {
  const days = [buildDay({ status: 'kept', checkIn: buildCheckIn({ status: 'challenged' }) })];
  await renderDetail({ pact: buildPact({ round: buildPactRound({ days }) }) });
  expect(screen.getByRole('button', { name: 'Kept at 12:00' })).toBeDisabled();
});

test('draws Home’s pact while the detail loads', async () => {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
  apiMock.onGet('/pacts/pact-1').reply(() => new Promise(() => {}));
  await renderApp('/pact/pact-1');
  expect(await screen.findByText('Day 1 of 3')).toBeOnTheScreen();
});

test('replaces the cached pact once the server refuses it', async () => {
  await renderDetail();
  apiMock.onGet('/pacts/pact-1').reply(404, { code: 'not_found', message: '' });
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  expect(await screen.findByText('This pact isn’t open to you')).toBeOnTheScreen();
});

test('requests no feed for a viewer who awaits approval', async () => {
  const pact = buildPact({
    membership: 'requested',
    isOwner: false,
    owner: buildFriend(),
    members: [],
  });
  await renderDetail({ pact, grid: [] });
  expect(screen.getByText(/Theo has your request/)).toBeOnTheScreen();
  expect(apiMock.history.get.map(({ url }) => url)).not.toContain('/pacts/pact-1/feed');
});

test('shows members and rules inline while recruiting', async () => {
  await renderDetail({
    pact: buildPact({ state: 'recruiting', round: null }),
    grid: [],
    rounds: [],
  });
  expect(screen.getByText('Theo')).toBeOnTheScreen();
  expect(screen.getByText(/Check in by midnight/)).toBeOnTheScreen();
});

test('lists the holidays in the rules sheet', async () => {
  await renderDetail({ holidays: [{ date: '2027-01-20', name: 'Founders’ Day' }] });
  pressButton('Rules');
  expect(screen.getByText(/Founders’ Day \(Wed 20 Jan\)/)).toBeOnTheScreen();
});

test('opens the recap of a past round', async () => {
  const rounds = [buildRound({ index: 2 }), buildRound({ id: 'round-0', state: 'closed' })];
  const app = await renderDetail({ rounds });
  pressButton('Past rounds');
  pressButton(/^Round 1/);
  expect(app.getPathname()).toBe('/pact/pact-1/recap/round-0');
});

test('lists the past rounds ten at a time', async () => {
  const rounds = Array.from({ length: 12 }, (_, index) =>
    buildRound({ id: `past-${index}`, index: 12 - index, state: 'closed' }),
  );
  await renderDetail({ rounds });
  pressButton('Past rounds');
  expect(screen.getAllByLabelText(/^Round \d+, /)).toHaveLength(10);
  pressButton('Show earlier rounds');
  expect(screen.getAllByLabelText(/^Round \d+, /)).toHaveLength(12);
});

test('links to the Requests screen when requests exceed the inline rows', async () => {
  const joinRequests = ['a', 'b', 'c'].map((id) =>
    buildJoinRequest({ person: buildFriend({ id }) }),
  );
  const app = await renderDetail({ joinRequests });
  pressButton('See all 3 requests');
  expect(app.getPathname()).toBe('/pact/pact-1/requests');
});

describe('day grid', () => {
  test('reads out a member’s totals', async () => {
    await renderDetail({ grid: [buildGridRow({ keptCount: 2, missCount: 1 })] });
    expect(screen.getByLabelText('You: 2 kept and 1 missed this round')).toBeOnTheScreen();
  });

  test('collapses the members beyond six', async () => {
    const grid = Array.from({ length: 30 }, (_, index) =>
      buildGridRow({
        participantId: `participant-${index}`,
        person: buildFriend({ id: `friend-${index}` }),
      }),
    );
    await renderDetail({ grid });
    expect(screen.getAllByLabelText(/19 January/)).toHaveLength(6);
    pressButton('Show all 30');
    expect(screen.getAllByLabelText(/19 January/)).toHaveLength(30);
  });

  test('leads from a friend’s kept day to the cheer sheet', async () => {
    const days = [buildDay({ status: 'kept', checkIn: buildCheckIn() })];
    await renderDetail({ grid: [buildGridRow({ person: buildFriend(), days })] });
    pressButton('Theo, Tuesday 19 January: Kept');
    pressButton('Cheer Theo');
    expect(screen.getByRole('button', { name: 'Send cheer' })).toBeOnTheScreen();
  });
});
