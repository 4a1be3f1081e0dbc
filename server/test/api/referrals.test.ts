import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import {
  createPact,
  createSharedPact,
  requestToJoin,
  sendCheckIn,
  startPact,
} from '../support/pacts.js';
import { setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const getReferrals = (user: TestUser) => user.get('/me/referrals');
const sendCode = (user: TestUser, code: string) => user.send('post', '/referrals', { code });

async function createInviter() {
  const user = await createUser();
  const { code, url } = await getReferrals(user);
  return { ...user, code, url };
}

test('the personal link ends in the personal code', async () => {
  const { code, url } = await createInviter();
  expect(url).toBe(`https://pawpact.example/invite/${code}`);
});

test('concurrent first requests return one personal code', async () => {
  const user = await createUser();
  const [first, second] = await Promise.all([getReferrals(user), getReferrals(user)]);
  expect(second.code).toBe(first.code);
});

test("a pact's code is not a personal code", async () => {
  const { invite } = await createPact(await createUser());
  expectError(await sendCode(await createUser(), invite.code), 404, 'referral_not_found');
});

test.each([
  [
    'in lower case with a hyphen',
    ({ code }: { code: string }) => ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
  ],
  ['as a pasted link', ({ url }: { url: string }) => url],
])('a code is accepted %s', async (_description, format) => {
  const inviter = await createInviter();
  expect((await sendCode(await createUser(), format(inviter))).body.inviter.id).toBe(inviter.id);
});

test('both get one friendship postcard, also after a resend', async () => {
  const [inviter, invitee] = [await createInviter(), await createUser()];
  await Promise.all([1, 2].map(() => sendCode(invitee, inviter.code).expect(200)));
  const albums = await Promise.all([inviter, invitee].map((user) => user.get('/me/pet/postcards')));
  expect(albums).toMatchObject(
    [invitee, inviter].map(({ id }) => ({
      unseenPostcards: [{ destination: 'friendship', friend: { id } }],
    })),
  );
});

test('the inviter gets an inbox item', async () => {
  const [inviter, invitee] = [await createInviter(), await createUser()];
  await sendCode(invitee, inviter.code).expect(200);
  expect((await inviter.get('/inbox')).items).toMatchObject([
    { type: 'referral_joined', pact: null, person: { id: invitee.id } },
  ]);
});

test('the preview tells whether the code can be redeemed', async () => {
  const [inviter, invitee] = [await createInviter(), await createUser()];
  const getStatus = async () => (await invitee.get(`/referrals/${inviter.code}`)).status;
  const firstStatus = await getStatus();
  await sendCode(invitee, inviter.code).expect(200);
  expect([firstStatus, await getStatus()]).toEqual(['open', 'accepted']);
});

test("a user's own code is refused", async () => {
  const inviter = await createInviter();
  expectError(await sendCode(inviter, inviter.code), 422, 'referral_own_code');
});

test('of two concurrent codes, one refers the user', async () => {
  const inviters = [await createInviter(), await createInviter()];
  const invitee = await createUser();
  expect(await listOutcomes(inviters.map(({ code }) => sendCode(invitee, code)))).toEqual([
    'already_referred',
    'ok',
  ]);
});

test('a code is refused after the first check-in', async () => {
  const { owner, round } = await startPact();
  await sendCheckIn(owner, round).expect(200);
  expectError(await sendCode(owner, (await createInviter()).code), 422, 'referral_too_late');
});

test('a user stays referred after the inviter is deleted', async () => {
  const [inviter, invitee] = [await createInviter(), await createUser()];
  await sendCode(invitee, inviter.code).expect(200);
  await inviter.delete('/me');
  expectError(await sendCode(invitee, (await createInviter()).code), 409, 'already_referred');
});

test("the first pact invite refers the user to that pact's owner", async () => {
  const { owner, friend } = await createSharedPact();
  await requestToJoin(friend, await createPact(await createUser()));
  expect(await getReferrals(friend)).toMatchObject({ inviter: { id: owner.id }, canRedeem: false });
});

test('a pact invite after the first check-in refers nobody', async () => {
  const { owner, round } = await startPact();
  await sendCheckIn(owner, round).expect(200);
  await requestToJoin(owner, await createPact(await createUser()));
  expect((await getReferrals(owner)).inviter).toBeNull();
});

test("a blocked user's code is refused like an unknown one", async () => {
  const { owner, friend } = await createSharedPact();
  await friend.put(`/blocks/${owner.id}`);
  expectError(await sendCode(owner, (await getReferrals(friend)).code), 404, 'referral_not_found');
});

test('a block hides each from the referrals of the other', async () => {
  const { owner, friend } = await createSharedPact();
  await friend.put(`/blocks/${owner.id}`);
  expect([await getReferrals(owner), await getReferrals(friend)]).toMatchObject([
    { friends: [{ person: null }] },
    { inviter: null },
  ]);
});
