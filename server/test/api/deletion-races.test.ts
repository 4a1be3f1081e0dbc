import type { Test } from 'supertest';
import { expect, test } from 'vitest';
import { executeSql } from '../../src/db/query.js';
import { runTransaction } from '../../src/db/transaction.js';
import { expectError } from '../support/client.js';
import { buildCheer, QUIT, sendCheckIn, startPact } from '../support/pacts.js';
import { sendHelpRequest } from '../support/requests.js';
import { querySql, server, setUpServer } from '../support/server.js';
import type { TestUser } from '../support/users.js';

setUpServer();

const SELECT_LOCK_WAITS = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Commits the deletion of `user` once `request` has read the user and waits for the row. */
async function sendDuringDeletion(user: TestUser, request: Test) {
  const { response } = await runTransaction(server.dependencies.pool, async (transaction) => {
    await executeSql(transaction, 'DELETE FROM users WHERE id = $1', [user.id]);
    const pending = { response: Promise.resolve(request) };
    await expect.poll(() => querySql(SELECT_LOCK_WAITS)).not.toEqual([]);
    return pending;
  });
  return response;
}

test("a help request succeeds during the deletion of a recipient's account", async () => {
  const { owner, friend, pact } = await startPact({ habit: QUIT });
  const request = sendHelpRequest(owner, pact);
  expect((await sendDuringDeletion(friend, request)).status).toBe(200);
});

test("a cheer is refused during the deletion of its target's account", async () => {
  const { owner, friend, round } = await startPact();
  await sendCheckIn(friend, round).expect(200);
  const request = owner.send('post', '/cheers', buildCheer(friend, round));
  expectError(await sendDuringDeletion(friend, request), 422, 'cheer_not_allowed');
});
