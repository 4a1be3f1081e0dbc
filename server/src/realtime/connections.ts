import { isDeepStrictEqual } from 'node:util';
import type { Socket } from 'socket.io';
import type { Dependencies } from '../dependencies.js';
import { ERROR_STATUSES } from '../domain/errors.js';
import { toApiError } from '../http/errors.js';
import { listActivePactIds } from '../modules/memberships/queries.js';
import { authenticateSession } from '../modules/sessions/service.js';
import { getPactRoom, getSessionRoom, getUserRoom } from './rooms.js';

/** The rooms that the socket's token gives access to. Throws unless its session is valid. */
async function listAuthorizedRooms(dependencies: Dependencies, socket: Socket): Promise<string[]> {
  const token: unknown = socket.handshake.auth.token;
  const account = await authenticateSession(dependencies, typeof token === 'string' ? token : '');
  const pactIds = await listActivePactIds(dependencies.pool, account.id);
  return [getUserRoom(account.id), getSessionRoom(account.sessionId), ...pactIds.map(getPactRoom)];
}

function logServerError({ logger }: Dependencies, error: unknown): void {
  if (ERROR_STATUSES[toApiError(error).code] >= 500) logger.error({ error }, 'Handshake failed');
}

/**
 * The publisher reaches only connected sockets, so a socket misses a change of session or
 * membership that commits during its handshake. A correction can be stale too, so it is checked again.
 */
async function reconcileRooms(dependencies: Dependencies, socket: Socket): Promise<void> {
  const rooms = new Set([socket.id, ...(await listAuthorizedRooms(dependencies, socket))]);
  if (socket.disconnected || isDeepStrictEqual(socket.rooms, rooms)) return;
  for (const room of socket.rooms) if (!rooms.has(room)) await socket.leave(room);
  await socket.join([...rooms]);
  await reconcileRooms(dependencies, socket);
}

/**
 * A socket has joined its rooms before the client sees `connect`. A refusal reaches the client as
 * a `connect_error` whose message is the error code and whose `data` is the API's Error.
 */
export function acceptConnections(dependencies: Dependencies): void {
  dependencies.socketServer.use((socket, next) => {
    listAuthorizedRooms(dependencies, socket)
      .then((rooms) => socket.join(rooms))
      .then(
        () => next(),
        (error: unknown) => {
          logServerError(dependencies, error);
          const { code, message } = toApiError(error);
          next(Object.assign(new Error(code), { data: { code, message } }));
        },
      );
  });
  dependencies.socketServer.on('connection', (socket) => {
    reconcileRooms(dependencies, socket).catch((error: unknown) => {
      logServerError(dependencies, error);
      // Unlike disconnect(), this makes the client reconnect, and that handshake reports the cause.
      socket.conn.close();
    });
  });
}
