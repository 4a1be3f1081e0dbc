import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import {
  buildPactRequest,
  createPact,
  createSharedPact,
  requestToJoin,
  sendRoundStart,
  STAKES,
} from '../support/pacts.js';
import { querySql, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const sendPact = (user: TestUser, terms: object) =>
  user.send('post', '/pacts', buildPactRequest(terms));
const expirePro = (user: TestUser) =>
  querySql(`UPDATE users SET pro_until = '2027-01-01' WHERE id = $1`, [user.id]);

test('a free user cannot create a second pact with stakes', async () => {
  const user = await createUser();
  await createPact(user, { stakes: STAKES });
  expectError(await sendPact(user, { stakes: STAKES }), 402, 'pro_required_money_pact');
  expect((await user.get('/pacts')).pacts).toHaveLength(1);
});

test('pacts without stakes do not count toward the limit', async () => {
  const user = await createUser();
  await createPact(user);
  await createPact(user, { stakes: STAKES });
  expect((await sendPact(user, {})).status).toBe(200);
});

test('concurrent creations give a free user one pact with stakes', async () => {
  const user = await createUser();
  const outcomes = await listOutcomes([1, 2, 3].map(() => sendPact(user, { stakes: STAKES })));
  expect(outcomes).toEqual(['ok', 'pro_required_money_pact', 'pro_required_money_pact']);
});

test.each([
  [{ maxMembers: 13 }, 'pro_required_members'],
  [{ roundDays: 30 }, 'pro_required_round_length'],
])('a free user cannot create a pact with %j', async (terms, code) => {
  expectError(await sendPact(await createUser(), terms), 402, code);
});

test('a Pro user can create a second pact with stakes, 30 members and 90 days', async () => {
  const user = await createUser({ isPro: true });
  await createPact(user, { stakes: STAKES });
  const response = await sendPact(user, { stakes: STAKES, maxMembers: 30, roundDays: 90 });
  expect(response.status).toBe(200);
});

test('the plan reports when the free pact with stakes is used', async () => {
  const user = await createUser();
  await createPact(user, { stakes: STAKES });
  const expected = { maxMembers: 12, roundDays: [3, 7, 14], canCreateMoneyPact: false };
  expect((await user.get('/me')).plan).toMatchObject(expected);
});

test("a free user can ask to join a Pro owner's large pact", async () => {
  const pact = await createPact(await createUser({ isPro: true }), { maxMembers: 20 });
  expect((await requestToJoin(await createUser(), pact)).membership).toBe('requested');
});

test('a free owner cannot start a 30-day round', async () => {
  const { owner, pact } = await createSharedPact();
  expectError(await sendRoundStart(owner, pact, 30), 402, 'pro_required_round_length');
});

test('after Pro lapses, concurrent starts activate one pact with stakes', async () => {
  const owner = await createUser({ isPro: true });
  const first = await createSharedPact({ stakes: STAKES }, { owner });
  const second = await createSharedPact({ stakes: STAKES }, { owner });
  await expirePro(owner);
  const outcomes = await listOutcomes(
    [first, second].map(({ pact }) => sendRoundStart(owner, pact)),
  );
  expect(outcomes).toEqual(['ok', 'pro_required_money_pact']);
});

test('a free user cannot choose a Pro species', async () => {
  const user = await createUser();
  const response = await user.send('put', '/me/pet', { species: 'panda', name: 'Bao' });
  expectError(response, 402, 'pro_required_species');
});

test('a Pro species can be renamed after Pro lapses', async () => {
  const user = await createUser({ isPro: true });
  await user.put('/me/pet', { species: 'panda', name: 'Bao' });
  await expirePro(user);
  const pet = { species: 'panda', name: 'Po' };
  expect((await user.put('/me/pet', pet)).pet).toEqual(pet);
});
