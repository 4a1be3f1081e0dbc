import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/dates.js';
import { LIMITS } from '../../src/domain/limits.js';
import { hashText } from '../../src/hash.js';
import { createContent, findSubstrings, startPactWithActivity } from '../support/activity.js';
import { expectError } from '../support/client.js';
import {
  buildReport,
  proposeSlot,
  requestDayOff,
  sendNudge,
  sendUndo,
  sendVote,
} from '../support/requests.js';
import { advanceTime, setUpServer } from '../support/server.js';
import { createUser, grantPro } from '../support/users.js';

setUpServer();

test('each kind of activity fills its list in the export', async () => {
  const scenario = await startPactWithActivity();
  const { owner, friend: user, others, pact, round } = scenario;
  const { ownChallenge } = await createContent(scenario, user);
  await sendVote(user, ownChallenge, 'no').expect(200);
  await requestDayOff(user, round, ['2027-01-13']);
  await sendNudge(user, owner, round).expect(200);
  await sendUndo(user, { id: randomUUID() }).expect(204);
  await grantPro(user);
  await user.post('/me/pet/chat', { scriptId: 'hello' });
  await user.post('/reports', buildReport('member', others[1]));
  await user.put(`/blocks/${others[1].id}`);
  await owner.post(`/pacts/${pact.id}/end`);
  const slot = await proposeSlot(owner, round);
  await user.put(`/meal-slots/${slot.id}/pick`);

  const entries = Object.entries(await user.get('/me/export'));
  const emptyLists = entries.filter(([, value]) => Array.isArray(value) && value.length === 0);
  // The pact has no stakes.
  expect(emptyLists).toEqual([['treats', []]]);
});

test("the export holds no token, and nothing that is another member's", async () => {
  const scenario = await startPactWithActivity();
  const { owner, friend, round } = scenario;
  const { photoId, ownChallenge } = await createContent(scenario, friend);
  await requestDayOff(friend, round, ['2027-01-13'], 'A private reason');
  await friend.post('/reports', buildReport('member', owner, 'Report details'));
  const secrets = [owner.token, hashText(owner.token), friend.email, photoId, ownChallenge.reason];
  const markers = [...secrets, 'A private reason', 'Report details'];
  expect(findSubstrings(await owner.get('/me/export'), markers)).toEqual([]);
});

test('the export does not name someone who has blocked the user', async () => {
  const scenario = await startPactWithActivity();
  const { friend, bystander } = scenario;
  await createContent(scenario, friend);
  await friend.put(`/blocks/${bystander.id}`);
  expect(findSubstrings(await bystander.get('/me/export'), [friend.id, 'Joon'])).toEqual([]);
});

test('a list is not limited to a page', async () => {
  const user = await createUser();
  for (let count = 0; count <= LIMITS.threadPageSize; count++) {
    await user.post('/me/pet/chat', { scriptId: 'hello' });
    advanceTime(DAY_MS);
  }
  expect((await user.get('/me/export')).petChats).toHaveLength(LIMITS.threadPageSize + 1);
});

test('exports are rate limited', async () => {
  const user = await createUser();
  for (let count = 0; count < LIMITS.exportsPerHour; count++) await user.get('/me/export');
  expectError(await user.send('get', '/me/export'), 429, 'rate_limited');
});
