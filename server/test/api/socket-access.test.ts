import { expect, test } from 'vitest';
import { getPactRoom } from '../../src/realtime/rooms.js';
import { anonymous } from '../support/client.js';
import { buildCheer, createPact, sendCheckIn, startPact } from '../support/pacts.js';
import { setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

test.each(
  [undefined, null, 7, '', 'unknown', '\0', ['token'], { length: 1 }].map((token) => [token]),
)('refuses the token %j', async (token) => {
  await expect(connectSocket({ token })).rejects.toMatchObject({ data: { code: 'unauthorized' } });
});

test('closes a connection whose handshake is oversized', async () => {
  await expect(connectSocket({ token: 'x'.repeat(10_000) })).rejects.toThrow('transport');
});

test('closes a connection that sends an oversized message', async () => {
  const { socket } = await connectSocket(await createUser());
  socket.emit('checkin:new', 'x'.repeat(10_000));
  await expect.poll(() => socket.connected).toBe(false);
});

test('closes a connection that sends a malformed packet', async () => {
  const { socket } = await connectSocket(await createUser());
  socket.io.engine.send('2{"unterminated');
  await expect.poll(() => socket.connected).toBe(false);
});

test.each(['', '?EIO=4&transport=unknown', '?EIO=4&transport=polling&sid=unknown'])(
  'refuses the transport request %j',
  async (query) => {
    expect((await anonymous.send('get', `/socket.io/${query}`)).status).toBe(400);
  },
);

test("a non-member receives none of a pact's events, even after asking for its room", async () => {
  const { owner, friend, pact, round } = await startPact();
  const stranger = await createUser();
  const connection = await connectSocket(stranger);
  connection.socket.emit('join', getPactRoom(pact.id));
  await sendCheckIn(owner, round).expect(200);
  await friend.post('/cheers', buildCheer(owner, round));
  const ownPact = await createPact(stranger);
  await connection.waitForEvent('pact:update', { pactId: ownPact.id });
  expect(connection.events).toHaveLength(1);
});
