import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { buildPactRequest, createPact, createSharedPact, STAKES } from '../support/pacts.js';
import { setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

test('a new pact is recruiting, with its owner as the only member', async () => {
  const owner = await createUser();
  const expected = { state: 'recruiting', isOwner: true, members: [{ id: owner.id }], round: null };
  expect(await createPact(owner)).toMatchObject(expected);
});

test('the invite link ends in the 6-character code', async () => {
  const { invite } = await createPact(await createUser());
  expect(invite).toEqual({
    code: expect.stringMatching(/^[\dA-Z]{6}$/),
    url: `https://pawpact.example/join/${invite.code}`,
  });
});

test('the terms are normalized', async () => {
  const stakes = { text: ' Dinner ', amountNote: ' ' };
  const typedTerms = { title: ' Run ', days: [5, 1, 5], holidayRegion: 'us', stakes };
  const { terms } = await createPact(await createUser(), typedTerms);
  expect(terms).toMatchObject({ title: 'Run', days: [1, 5], holidayRegion: 'US', stakes: STAKES });
});

test('a resend returns the first pact instead of reaching the free limit', async () => {
  const user = await createUser();
  const request = buildPactRequest({ stakes: STAKES });
  const [first, second] = await Promise.all([1, 2].map(() => user.post('/pacts', request)));
  expect(second).toEqual(first);
});

test("refuses the id of another user's pact", async () => {
  const { friend, pact } = await createSharedPact();
  const response = await friend.send('post', '/pacts', { ...buildPactRequest(), id: pact.id });
  expectError(response, 409, 'id_conflict');
});

test('an invite shows the terms, the owner and the member count', async () => {
  const { pact } = await createSharedPact({ maxMembers: 2 });
  const invite = await (await createUser()).get(`/invites/${pact.invite.code}`);
  const expected = { ownerName: 'Mina', memberCount: 2, isFull: true, membership: 'none' };
  expect(invite).toMatchObject({ ...expected, terms: pact.terms });
});

test('an invite lists the holidays of the coming round', async () => {
  const { friend, pact } = await createSharedPact({ holidayRegion: 'US', roundDays: 14 });
  const { holidays } = await friend.get(`/invites/${pact.invite.code}`);
  expect(holidays).toEqual([{ date: '2027-01-18', name: 'Martin Luther King Jr. Day' }]);
});

test('a pasted link works as an invite code', async () => {
  const { friend, pact } = await createSharedPact();
  const invite = await friend.get(`/invites/${encodeURIComponent(pact.invite.url)}`);
  expect(invite.pactId).toBe(pact.id);
});

test('refuses an unknown invite code', async () => {
  const user = await createUser();
  expectError(await user.send('get', '/invites/ABC010'), 404, 'invite_not_found');
});

test('markup in a title is returned as typed', async () => {
  const title = '<b>"Run"</b> & co';
  expect((await createPact(await createUser(), { title })).terms.title).toBe(title);
});
