import { expect, test } from 'vitest';
import { readAsset } from '../../src/assets.js';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { SPECIES } from '../../src/domain/plans.js';
import { anonymous } from '../support/client.js';
import { createPact, STAKES } from '../support/pacts.js';
import { querySql, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

test.each(['/join/x%00', '/join/%E0%A4%A', '/invite/%20', '/invite/%E0%A4%A'])(
  'the malformed link %s gets a page',
  async (path) => {
    expect(await anonymous.send('get', path)).toMatchObject({ status: 400, type: 'text/html' });
  },
);

test('a rate-limited link gets a page', async () => {
  await anonymous.send('get', '/join/ABCDEF');
  await querySql('UPDATE rate_limits SET points = $1', [RATE_LIMITS.invitePageByIp.points]);
  expect(await anonymous.send('get', '/invite/ABCDEFGH')).toMatchObject({
    status: 429,
    type: 'text/html',
    headers: { 'retry-after': expect.any(String) },
  });
});

test('a browser gets a page for an unknown path', async () => {
  const response = await anonymous.send('get', '/unknown').accept('text/html,*/*;q=0.8');
  expect(response).toMatchObject({ status: 404, type: 'text/html' });
});

test("markup in the owner's name and in the forfeit stays text", async () => {
  const text = '"><script>$&</script>';
  const owner = await createUser({ displayName: text });
  const pact = await createPact(owner, { stakes: { ...STAKES, text } });
  const response = await anonymous.send('get', `/join/${pact.invite.code}`).expect(200);
  expect(response.text).not.toContain('<script>');
});

test.each(SPECIES)('the page of an inviter with a %s has its picture', async (species) => {
  const user = await createUser({ isPro: true });
  await user.put('/me/pet', { name: 'Mochi', species });
  const { code } = await user.get('/me/referrals');
  const picture = readAsset(`${species}-happy.svg`).toString('base64');
  expect((await anonymous.send('get', `/invite/${code}`)).text).toContain(picture);
});

test('markup in a title is escaped on the invite page', async () => {
  const { invite } = await createPact(await createUser(), { title: '<b>"Run"</b> & co' });
  const { text } = await anonymous.send('get', `/join/${invite.code}`);
  expect(text).toContain('<h1>&lt;b&gt;&quot;Run&quot;&lt;/b&gt; &amp; co</h1>');
  expect(text).not.toContain('"Run"');
});

test('the invite page links to the app', async () => {
  const { invite } = await createPact(await createUser());
  const { text } = await anonymous.send('get', `/join/${invite.code.toLowerCase()}`);
  expect(text).toContain(`href="pawpact://join/${invite.code}"`);
});

test.each(['/join/ABC010', '/invite/ABCD0101'])(
  'the unknown code of %s gets a page',
  async (path) => {
    expect(await anonymous.send('get', path)).toMatchObject({ status: 404, type: 'text/html' });
  },
);

test('the referral page links to the app', async () => {
  const { code } = await (await createUser()).get('/me/referrals');
  const { text } = await anonymous.send('get', `/invite/${code}`);
  expect(text).toContain(`href="pawpact://invite/${code}"`);
});

test("markup in the inviter's name is escaped on the referral page", async () => {
  const { code } = await (await createUser({ displayName: '<b>Ada</b>' })).get('/me/referrals');
  const { text } = await anonymous.send('get', `/invite/${code}`);
  expect(text).toContain('&lt;b&gt;Ada&lt;/b&gt;');
});

test('the contact page links to the operator', async () => {
  expect((await anonymous.send('get', '/contact')).text).toContain(
    'href="mailto:hello@example.com"',
  );
});
