import { expect, test } from 'vitest';
import { listDates } from '../../src/domain/dates.js';
import { createClient } from '../support/client.js';
import { lockTable } from '../support/locks.js';
import { buildCheckIn, startGroupPact, startPact } from '../support/pacts.js';
import { setTimeDaysAgo, startServerProcess } from '../support/processes.js';
import { querySql, setTime, setUpServer, startInstance } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

const QUEUE_LENGTH = 6;
const KILL_AFTER_COUNT = 10;

/** Five members each send a queue of early check-ins, and the server is killed midway. */
async function killDuringCheckIns() {
  setTimeDaysAgo(QUEUE_LENGTH);
  const { owner, friend, others, round } = await startGroupPact(3, { roundDays: 14 });
  const dates = listDates(round).slice(0, QUEUE_LENGTH);
  const queues = [owner, friend, ...others].map((user) => ({
    user,
    requests: dates.map((date) => buildCheckIn(round, { checkedInAt: `${date}T08:00:00Z` })),
  }));
  const { url, stop, exitCode } = await startServerProcess();
  const acknowledgedIds: string[] = [];
  await Promise.allSettled(
    queues.map(async ({ user, requests }) => {
      for (const request of requests) {
        const { id } = await createClient(user.token, url).post('/checkins', request);
        if (acknowledgedIds.push(id) === KILL_AFTER_COUNT) stop('SIGKILL');
      }
    }),
  );
  await exitCode;
  setTime(new Date());
  return { queues, acknowledgedIds };
}

test('SIGKILL loses no acknowledged check-in', async () => {
  const { acknowledgedIds } = await killDuringCheckIns();
  const storedIds = (await querySql('SELECT id FROM check_ins')).map(({ id }) => id);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('after SIGKILL, resending everything leaves each check-in and its rewards once', async () => {
  const { queues } = await killDuringCheckIns();
  for (const { user, requests } of queues) {
    for (const request of requests) await user.post('/checkins', request);
  }
  const totals = await querySql(
    `SELECT (SELECT count(*)::int FROM check_ins WHERE user_id = pets.user_id) AS "checkInCount",
       (SELECT count(adventure_date)::int FROM postcards WHERE user_id = pets.user_id)
         AS "adventureCount", disciplined_score AS "traitPoints"
     FROM pets`,
  );
  const expected = { checkInCount: 6, adventureCount: 6, traitPoints: 12 };
  expect(totals).toEqual(queues.map(() => expected));
});

test('SIGTERM refuses new requests, and lets a check-in in flight finish', async () => {
  setTimeDaysAgo(3);
  const { owner, round } = await startPact();
  const { url, stop } = await startServerProcess();
  const client = createClient(owner.token, url);
  const lock = await lockTable('undone_check_ins');
  const response = client.send('post', '/checkins', buildCheckIn(round)).then();
  await lock.waitForWaiters();

  const exitCode = stop('SIGTERM');
  await expect.poll(() => client.get('/health').catch(() => 'refused')).toBe('refused');
  await lock.release();
  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});

test('SIGTERM closes sockets in the way that makes an app reconnect', async () => {
  setTimeDaysAgo(3);
  const { url, stop } = await startServerProcess();
  const { socket } = await connectSocket(await createUser(), url);
  const reason = new Promise((resolve) => socket.once('disconnect', resolve));
  expect([await stop('SIGTERM'), await reason]).toEqual([0, 'transport close']);
});

test('an instance stops even before it has started to listen for events', async () => {
  const { dependencies, stop } = await startInstance();
  await stop();
  expect(dependencies.pool.totalCount).toBe(0);
});
