import { expect, test } from 'vitest';
import { OUTAGES, startDatabaseProxy } from '../support/database-proxy.js';
import { lockTable } from '../support/locks.js';
import { getOwnRound, startPact } from '../support/pacts.js';
import { queueSettleJob, setTimeDaysAgo, startServerProcess } from '../support/processes.js';
import { querySql, setUpServer } from '../support/server.js';

setUpServer();

const PENDING_JOBS = 'SELECT FROM graphile_worker.jobs WHERE attempts = 0';

test.each(OUTAGES)('the worker recovers when connections %s during a job', async (outage) => {
  const proxy = await startDatabaseProxy();
  const { getOutput } = await startServerProcess(proxy.settings);
  const lock = await lockTable('sessions');
  await queueSettleJob();
  await lock.waitForWaiters();
  proxy.startOutage(outage);
  await lock.release();
  await expect.poll(getOutput).toContain('Scheduled work failed');
  if (outage === 'reset') await expect.poll(getOutput).toContain('Failed to fail jobs');
  proxy.endOutage();

  setTimeDaysAgo(3);
  const { owner, pact } = await startPact({ roundDays: 1 });
  await queueSettleJob();
  await expect.poll(async () => (await getOwnRound(owner, pact)).state).toBe('recap');
  await expect.poll(() => querySql(PENDING_JOBS)).toEqual([]);
});
