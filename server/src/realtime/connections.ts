import type { Socket } from 'socket.io';
import type { Dependencies } from '../dependencies.js';
import { ERROR_STATUSES } from '../domain/errors.js';
import { toApiError } from '../http/errors.js';
import { listActivePactIds } from '../modules/memberships/queries.js';
import { authenticateSession } from '../modules/sessions/service.js';
import { getPactRoom, getSessionRoom, getUserRoom } from './rooms.js';

async function joinRooms(dependencies: Dependencies, socket: Socket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const account = await authenticateSession(dependencies, typeof token === 'string' ? token : '');
  const pactIds = await listActivePactIds(dependencies.pool, account.id);
  await socket.join([
    getUserRoom(account.id),
    getSessionRoom(account.sessionId),
    ...pactIds.map(getPactRoom),
  ]);
}

/**
 * A socket has joined its rooms before the client sees `connect`. A refusal reaches the client as
 * a `connect_error` whose message is the error code and whose `data` is the API's Error.
 */
export function acceptConnections(dependencies: Dependencies): void {
  dependencies.socketServer.use((socket, next) => {
    joinRooms(dependencies, socket).then(
      () => next(),
      (error: unknown) => {
        const { code, message } = toApiError(error);
        if (ERROR_STATUSES[code] >= 500) dependencies.logger.error({ error }, 'Handshake failed');
        next(Object.assign(new Error(code), { data: { code, message } }));
      },
    );
  });
}
