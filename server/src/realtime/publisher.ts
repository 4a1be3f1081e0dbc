import type { SocketEvents } from './events.js';
import { getPactRoom, getSessionRoom, getUserRoom } from './rooms.js';
import type { SocketServer } from './socket-server.js';

/** The members of a pact, single users, or both. A socket in several receives the event once. */
interface Audience {
  pactId?: string;
  userIds?: string[];
}

/** The only way from a service to the sockets. Call it after the transaction has committed. */
export interface Publisher {
  publish: <Name extends keyof SocketEvents>(
    audience: Audience,
    name: Name,
    payload: SocketEvents[Name],
  ) => void;
  /** Sends `pact:update` to the pact's members and to `userIds`, who need not be members. */
  publishPactUpdate: (pactId: string, userIds?: string[]) => void;
  subscribeToPact: (userId: string, pactId: string) => void;
  disconnectSession: (sessionId: string) => void;
}

export function createPublisher(socketServer: SocketServer): Publisher {
  const publish: Publisher['publish'] = ({ pactId, userIds = [] }, name, payload) => {
    const rooms = [...(pactId ? [getPactRoom(pactId)] : []), ...userIds.map(getUserRoom)];
    // Socket.IO treats an empty room list as every socket.
    if (rooms.length > 0) socketServer.to(rooms).emit<string>(name, payload);
  };
  return {
    publish,
    publishPactUpdate(pactId, userIds) {
      publish({ pactId, userIds }, 'pact:update', { pactId });
    },
    subscribeToPact(userId, pactId) {
      socketServer.in(getUserRoom(userId)).socketsJoin(getPactRoom(pactId));
    },
    disconnectSession(sessionId) {
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
  };
}
