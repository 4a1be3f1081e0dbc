import { expect, test } from 'vitest';
import { getPactRoom } from '../../src/realtime/rooms.js';
import { createClient } from '../support/client.js';
import { createRequester, createSharedPact } from '../support/pacts.js';
import { querySql, setUpServer, startTestInstance } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

/** Runs `action` after the handshake has read the user's rooms, and before the socket connects. */
async function connectWithHandshakeAction(
  user: TestUser,
  action: (url: string) => Promise<unknown>,
) {
  const { url, dependencies } = await startTestInstance();
  dependencies.socketServer.use((_socket, next) => void action(url).then(() => next(), next));
  const { socket } = await connectSocket(user, url);
  const listRoomSockets = (pact: { id: string }) =>
    dependencies.socketServer.local.in(getPactRoom(pact.id)).fetchSockets();
  return { socket, listRoomSockets };
}

test("a member removed during the handshake leaves the pact's room", async () => {
  const { owner, friend, pact } = await createSharedPact();
  const { listRoomSockets } = await connectWithHandshakeAction(friend, (url) =>
    createClient(owner.token, url).delete(`/pacts/${pact.id}/members/${friend.id}`),
  );
  await expect.poll(() => listRoomSockets(pact)).toHaveLength(0);
});

test("a member approved during the handshake joins the pact's room", async () => {
  const { pact } = await createSharedPact();
  const newcomer = await createRequester(pact);
  const { listRoomSockets } = await connectWithHandshakeAction(newcomer, () =>
    querySql(`UPDATE memberships SET status = 'active' WHERE user_id = $1`, [newcomer.id]),
  );
  await expect.poll(() => listRoomSockets(pact)).toHaveLength(1);
});

test('a session revoked during the handshake closes the connection', async () => {
  const { socket } = await connectWithHandshakeAction(await createUser(), () =>
    querySql('DELETE FROM sessions'),
  );
  await expect.poll(() => socket.connected).toBe(false);
});
