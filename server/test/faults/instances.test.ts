import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { createClient, expectError } from '../support/client.js';
import { lockTable } from '../support/locks.js';
import { buildCheckIn, buildCheer, startGroupPact, startPact } from '../support/pacts.js';
import { queueSettleJob, setTimeDaysAgo, spawnServer } from '../support/processes.js';
import { listInboxItems } from '../support/requests.js';
import { querySql, setTime, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const NOTIFY_PAYLOAD_BYTES = 8000;

let processes: ReturnType<typeof spawnServer>[] = [];
let firstUrl: string;
let secondUrl: string;

beforeAll(async () => {
  const [first, second] = [spawnServer(), spawnServer()];
  processes = [first, second];
  [firstUrl, secondUrl] = await Promise.all([first.waitForUrl(), second.waitForUrl()]);
});
beforeEach(() => setTimeDaysAgo(3));
afterAll(() => Promise.all(processes.map((entry) => entry.stop())));

const getFirstClient = (user: TestUser) => createClient(user.token, firstUrl);

test('an event reaches a socket on the other instance', async () => {
  const { owner, friend, round } = await startPact();
  const connection = await connectSocket(friend, secondUrl);
  const checkIn = await getFirstClient(owner).post('/checkins', buildCheckIn(round));
  await connection.waitForEvent('checkin:new', { checkIn });
});

test('an event above the size limit of NOTIFY arrives unchanged', async () => {
  const { owner, friend, pact, round } = await startPact();
  const request = buildCheckIn(round);
  setTime(new Date());
  const fields = { date: request.date, text: '👨‍👩‍👧‍👦'.repeat(140) };
  for (let count = 0; count < 3; count++) {
    await friend.post('/cheers', buildCheer(owner, round, fields));
  }
  const connection = await connectSocket(friend, secondUrl);
  await getFirstClient(owner).post('/checkins', request);

  const { items } = await friend.get(`/pacts/${pact.id}/feed`);
  expect(Buffer.byteLength(JSON.stringify(items))).toBeGreaterThan(NOTIFY_PAYLOAD_BYTES);
  await expect.poll(() => connection.listPayloads('checkin:new')).toEqual(items);
});

test('a block filters events on the other instance', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  const blocker = await connectSocket(friend, secondUrl);
  const bystander = await connectSocket(others[0], secondUrl);
  await getFirstClient(friend).put(`/blocks/${owner.id}`);
  await getFirstClient(owner).post('/checkins', buildCheckIn(round));
  await bystander.waitForEvent('checkin:new');

  const checkIn = await getFirstClient(others[0]).post('/checkins', buildCheckIn(round));
  await blocker.waitForEvent('checkin:new', { checkIn });
  expect(blocker.listPayloads('checkin:new')).toHaveLength(1);
});

test('sign-out disconnects a socket on the other instance', async () => {
  const user = await createUser();
  const { socket } = await connectSocket(user, secondUrl);
  await getFirstClient(user).post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
});

test('a rate limit is shared', async () => {
  const user = await createUser();
  for (let count = 0; count < RATE_LIMITS.accountExport.points; count++) {
    await getFirstClient(user).get('/me/export');
  }
  const response = await createClient(user.token, secondUrl).send('get', '/me/export');
  expectError(response, 429, 'rate_limited');
});

test('a round settles once when both run the job at the same moment', async () => {
  const { friend } = await startPact();
  const lock = await lockTable('rounds');
  // The round becomes due at the commit that lets both jobs continue.
  await lock.client.query('UPDATE rounds SET ends_at = created_at, settles_at = created_at');
  await Promise.all([queueSettleJob(), queueSettleJob()]);
  await lock.waitForWaiters(2);
  await lock.release();

  await expect.poll(() => querySql('SELECT FROM graphile_worker.jobs')).toEqual([]);
  setTime(new Date());
  expect(await listInboxItems(friend, 'recap_ready')).toHaveLength(1);
});
