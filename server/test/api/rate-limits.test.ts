import { expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits.js';
import { getClientNetwork } from '../../src/http/networks.js';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { routes } from '../../src/routes.js';
import { anonymous, createClient, listOutcomes } from '../support/client.js';
import { addInstance, querySql, setUpServer } from '../support/server.js';
import { getIncorrectCode, requestCode, verifyCode } from '../support/users.js';

setUpServer();

test.each([
  ['without a proxy, the header is ignored', 0, '192.0.2.1', '192.0.2.2', 429],
  ['behind a proxy, clients are counted apart', 1, '192.0.2.1', '192.0.2.2', 404],
  ['an address that the client adds is ignored', 1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  [
    'behind two proxies, the client is counted',
    2,
    '192.0.2.1, 10.0.0.1',
    '192.0.2.2, 10.0.0.1',
    404,
  ],
  [
    'a client cannot evade it through another proxy',
    2,
    '192.0.2.1, 10.0.0.1',
    '192.0.2.1, 10.0.0.2',
    429,
  ],
  ['one IPv6 network shares a limit', 1, '2001:db8:0:1::1', '2001:db8:0:1:a:b:c:d', 429],
  ['IPv6 networks are counted apart', 1, '2001:db8:0:1::1', '2001:db8:0:2::1', 404],
])('%s', async (_description, proxyCount, exhaustedHeader, header, status) => {
  const client = createClient('', await addInstance({ TRUST_PROXY: String(proxyCount) }));
  const requestPage = (forwardedFor: string) =>
    client.send('get', '/join/ABC010').set('X-Forwarded-For', forwardedFor);
  await requestPage(exhaustedHeader);
  await querySql('UPDATE rate_limits SET points = $1', [RATE_LIMITS.invitePageByIp.points]);
  expect((await requestPage(header)).status).toBe(status);
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['::1', '0:0:0:0::/64'],
  ['2001:DB8::1', '2001:db8:0:0::/64'],
  ['2001:0db8::7:1:2:3:4', '2001:db8:0:7::/64'],
  ['fe80::1%eth0', 'fe80:0:0:0::/64'],
])('the address %s is counted as %s', (address, network) => {
  expect(getClientNetwork(address)).toBe(network);
});

test('the limits by IP address let a full pact join from one network', async () => {
  /** Opens the invite link, asks for a code twice, mistypes it once and signs in. */
  async function signInFromInvite(email: string) {
    await anonymous.send('get', '/join/ABC010').expect(404);
    await requestCode(email);
    const code = await requestCode(email);
    await verifyCode(email, getIncorrectCode(code)).expect(400);
    return verifyCode(email, code);
  }
  const emails = Array.from({ length: LIMITS.proMaxMembers }, (_, index) => `${index}@example.com`);
  expect(await listOutcomes(emails.map(signInFromInvite))).toEqual(emails.map(() => 'ok'));
});

/** The writes without a `rateLimit`, by what bounds them instead. docs/deployment.md lists the same. */
const BOUNDED_WRITES = {
  'once per session or account': ['signOut', 'deleteAccount'],
  'once per date': ['createCheckIn', 'createNudge', 'openDailyGift', 'startPetChat'],
  'once per vote': ['voteOnChallenge', 'voteOnDayOffRequest'],
  'once per finished round': ['startRound', 'startNextRound'],
  'once per rate-limited request': [
    'cancelRequest',
    'approveRequest',
    'denyRequest',
    'removeMember',
    'unblockUser',
  ],
  'by a rate limit in its service': ['createHelpRequest'],
  'by changing only existing rows': [
    'markMissesSeen',
    'markTreatDone',
    'reopenTreat',
    'switchDecoration',
    'markPostcardSeen',
    'savePetChatReplies',
    'markInboxRead',
    'markInboxItemRead',
  ],
};

test('every write has a rate limit or another stated bound', () => {
  const unlimitedIds = routes
    .filter((route) => route.method !== 'get' && !route.rateLimit)
    .map((route) => route.operationId);
  expect(unlimitedIds.sort()).toEqual(Object.values(BOUNDED_WRITES).flat().sort());
});
