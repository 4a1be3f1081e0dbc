import { describe, expect, onTestFinished, test } from 'vitest';
import { runMaintenanceStatement } from '../../dev/database.js';
import { createClient, expectError } from '../support/client.js';
import { OUTAGES, startDatabaseProxy } from '../support/database-proxy.js';
import { POSTGRES_URL } from '../support/database.js';
import { lockTable } from '../support/locks.js';
import { buildCheckIn, sendCheckIn, startPact } from '../support/pacts.js';
import { addInstance, server, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

setUpServer({ LOG_LEVEL: 'silent' });

/** A pact, and a second instance whose database connections can be interrupted. */
async function startProxiedPact() {
  const proxy = await startDatabaseProxy();
  const url = await addInstance({ ...proxy.settings, LOG_LEVEL: 'silent' });
  const scenario = await startPact();
  return { ...scenario, proxy, url, client: createClient(scenario.friend.token, url) };
}

describe.each(OUTAGES)('when database connections %s', (outage) => {
  test('requests fail with 503', async () => {
    const { proxy, client, round } = await startProxiedPact();
    proxy.startOutage(outage);
    const responses = await Promise.all([
      client.send('get', '/health'),
      client.send('get', '/home'),
      client.send('post', '/checkins', buildCheckIn(round)),
      client.send('post', '/auth/email/request', { email: 'sam@example.com' }),
    ]);
    for (const response of responses) expectError(response, 503, 'database_unavailable');
  });

  test('a socket is refused with the cause', async () => {
    const { proxy, friend, url } = await startProxiedPact();
    proxy.startOutage(outage);
    await expect(connectSocket(friend, url)).rejects.toThrow('database_unavailable');
  });

  test('requests succeed again without a restart', async () => {
    const { proxy, client } = await startProxiedPact();
    proxy.startOutage(outage);
    proxy.endOutage();
    await expect.poll(async () => (await client.send('get', '/home')).status).toBe(200);
  });

  test('an interrupted check-in leaves no lock on its round', async () => {
    const { proxy, client, owner, pact, round } = await startProxiedPact();
    const lock = await lockTable('postcards');
    const interrupted = client.send('post', '/checkins', buildCheckIn(round)).then();
    await lock.waitForWaiters();
    proxy.startOutage(outage);
    await lock.release();
    await interrupted;
    expect((await owner.send('post', `/pacts/${pact.id}/end`)).status).toBe(200);
  });

  test('a socket that missed its removal from a pact is closed', async () => {
    const { proxy, owner, friend, pact, round, url } = await startProxiedPact();
    const { socket, waitForEvent } = await connectSocket(friend, url);
    await sendCheckIn(owner, round).expect(200);
    await waitForEvent('checkin:new');
    proxy.startOutage(outage);
    await owner.delete(`/pacts/${pact.id}/members/${friend.id}`);
    proxy.endOutage();
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('events from another instance arrive again', async () => {
    const { proxy, friend, pact, url } = await startProxiedPact();
    const { socket, listPayloads } = await connectSocket(friend, url);
    socket.io.reconnection(true);
    socket.on('connect_error', () => setImmediate(() => socket.connect()));
    proxy.startOutage(outage);
    proxy.endOutage();
    function publishAndListEvents() {
      server.dependencies.publisher.publishPactUpdate(pact.id);
      return listPayloads('pact:update');
    }
    await expect.poll(publishAndListEvents, { interval: 200 }).not.toEqual([]);
  });
});

test('requests fail with 503 while PostgreSQL refuses connections', async () => {
  const { name } = server.database;
  const runStatement = (statement: string) => runMaintenanceStatement(POSTGRES_URL, statement);
  const { proxy, client } = await startProxiedPact();
  await runStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  onTestFinished(() => runStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`));
  proxy.startOutage('reset');
  proxy.endOutage();
  expectError(await client.send('get', '/home'), 503, 'database_unavailable');
});
