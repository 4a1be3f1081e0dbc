import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildFriend, buildPerson, NOW } from '@test/builders';
import { pressButtons } from '@test/newPactSteps';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';
import { buildTreat } from '@test/treatBuilders';

const MARK_BUTTON = 'Mark as done: Theo';
const OWING = { direction: 'owing', treater: buildPerson(), recipients: [buildFriend()] };

/** Serves one treat a page. */
function mockTreats(...treats) {
  apiMock.onGet('/me/treats').reply(({ params: { status, cursor = 0 } }) => {
    const matches = treats.filter(({ doneAt }) => (doneAt ? 'done' : 'open') === status);
    const end = Number(cursor) + 1;
    const nextCursor = end < matches.length ? String(end) : null;
    return [200, { items: matches.slice(end - 1, end), nextCursor }];
  });
}

async function openTreats(...treats) {
  mockTreats(...treats);
  const app = await renderApp('/treats');
  await screen.findByText(/No money moves/);
  return app;
}

test('opens from Me, and explains an empty list', async () => {
  await renderApp('/me');
  await pressButtons('Treat list');
  expect(await screen.findByText('No treats yet')).toBeOnTheScreen();
});

test('opens from the Pacts tab while a treat is open', async () => {
  mockTreats(buildTreat());
  const app = await renderApp('/pacts');
  await pressButtons('1 treat is coming your way');
  expect(app.getPathname()).toBe('/treats');
});

test('offers a retry when loading fails', async () => {
  apiMock.onGet('/me/treats').reply(404, { code: 'not_found', message: 'Not found.' });
  await renderApp('/treats');
  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
});

test('shows the people, forfeit, pact and meal time', async () => {
  const stakes = { text: 'Brunch', amountNote: 'up to $20' };
  await openTreats(buildTreat({ stakes, mealTime: '2027-01-23T11:00:00.000Z' }));
  const label = 'Theo treats you, Brunch (up to $20), Early Birds · Round 1, Sat 23 Jan, 11:00';
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('shortens a long list of recipients', async () => {
  const recipients = [...'ABCDE'].map((id) => buildFriend({ id, displayName: id }));
  await openTreats(buildTreat({ ...OWING, recipients }));
  expect(screen.getByText('You treat A, B and 3 others')).toBeOnTheScreen();
});

test('lists every open treat above the done ones', async () => {
  await openTreats(
    buildTreat({ id: 'a', doneAt: NOW }),
    buildTreat({ id: 'b', ...OWING }),
    buildTreat(),
  );
  const headlines = screen.getAllByText(/^(You|Theo) treat/).map(({ children }) => children[0]);
  expect(headlines).toEqual(['Theo treats you', 'You treat Theo', 'Theo treated you']);
});

test('loads earlier done treats on request', async () => {
  await openTreats(buildTreat({ doneAt: NOW }), buildTreat({ id: 'b', ...OWING, doneAt: NOW }));
  await pressButtons('Show earlier treats');
  expect(await screen.findByText('You treated Theo')).toBeOnTheScreen();
});

test('a treat opens its recap', async () => {
  const app = await openTreats(buildTreat());
  await pressButtons('Theo treats you');
  expect(app.getPathname()).toBe('/pact/pact-1/recap/round-1');
});

test('a treat of a pact that the user left opens nothing', async () => {
  await openTreats(buildTreat({ ...OWING, isMember: false }));
  expect(screen.getByLabelText(/You’ve left this pact/)).toBeDisabled();
});

test('the treater cannot mark the treat', async () => {
  await openTreats(buildTreat(OWING));
  expect(screen.queryByText('Mark as done')).toBeNull();
});

test('a mark shows before the server answers', async () => {
  apiMock.onPut('/treats/treat-1/done').reply(() => new Promise(() => {}));
  await openTreats(buildTreat());
  await pressButtons(MARK_BUTTON);
  expect(await screen.findByText('Theo treated you')).toBeOnTheScreen();
});

test('a mark can be taken back', async () => {
  apiMock.onDelete('/treats/treat-1/done').reply(200, buildTreat());
  await openTreats(buildTreat({ doneAt: NOW }));
  await pressButtons('Undo: Theo');
  expect(await screen.findByText('Theo treats you')).toBeOnTheScreen();
  expect(apiMock.history.delete).toHaveLength(1);
});

test('a refused mark leaves the treat open', async () => {
  apiMock.onPut('/treats/treat-1/done').reply(403, { code: 'treat_not_allowed', message: 'No.' });
  await openTreats(buildTreat());
  await pressButtons(MARK_BUTTON);
  await screen.findByText('The friends you treat mark this one as done.');
  expect(await screen.findByText('Theo treats you')).toBeOnTheScreen();
});

test('a friend’s mark arrives live', async () => {
  await openTreats(buildTreat(OWING));
  mockTreats(buildTreat({ ...OWING, doneAt: NOW, doneBy: buildFriend() }));
  await emitSocketEvent('treat:update', { pactId: 'pact-1', roundId: 'round-1' });
  expect(await screen.findByText('Theo marked it done on 19 Jan')).toBeOnTheScreen();
});
