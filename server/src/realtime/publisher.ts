import type { Pool } from 'pg';
import { listHiddenUserIds } from '../modules/blocks/queries.js';
import type { SocketEvents } from './events.js';
import { getPactRoom, getSessionRoom, getUserRoom } from './rooms.js';
import type { SocketServer } from './socket-server.js';

/** The members of a pact, single users, or both. A socket in several receives the event once. */
interface Audience {
  pactId?: string;
  userIds?: string[];
}

/** These hold nothing of a member's, or have one recipient, to whom blocks were already applied. */
type NeutralEvent = 'pact:update' | 'meal:update' | 'treat:update' | 'inbox:new' | 'nudge:new';

type ContentEvent = Exclude<keyof SocketEvents, NeutralEvent>;

/** The only way from a service to the sockets. Call it after the transaction has committed. */
export interface Publisher {
  publish: <Name extends NeutralEvent>(
    audience: Audience,
    name: Name,
    payload: SocketEvents[Name],
  ) => void;
  /** Sends to the pact's members, except those who are hidden from any of `authorIds`. */
  publishContent: <Name extends ContentEvent>(
    source: { pactId: string; authorIds: string[] },
    name: Name,
    payload: SocketEvents[Name],
  ) => Promise<void>;
  /** `publishContent` for a caller that has already read who is hidden from the authors. */
  publishContentExcept: <Name extends ContentEvent>(
    audience: { pactId: string; hiddenUserIds: string[] },
    name: Name,
    payload: SocketEvents[Name],
  ) => void;
  /** Sends `pact:update` to the pact's members and to `userIds`, who need not be members. */
  publishPactUpdate: (pactId: string, userIds?: string[]) => void;
  subscribeToPact: (userId: string, pactId: string) => void;
  unsubscribeFromPact: (userId: string, pactId: string) => void;
  disconnectSession: (sessionId: string) => void;
  disconnectUser: (userId: string) => void;
}

export function createPublisher(socketServer: SocketServer, pool: Pool): Publisher {
  const publish: Publisher['publish'] = ({ pactId, userIds = [] }, name, payload) => {
    const rooms = [...(pactId ? [getPactRoom(pactId)] : []), ...userIds.map(getUserRoom)];
    // Socket.IO treats an empty room list as every socket.
    if (rooms.length > 0) socketServer.to(rooms).emit<string>(name, payload);
  };
  const publishContentExcept: Publisher['publishContentExcept'] = (audience, name, payload) => {
    const hiddenRooms = audience.hiddenUserIds.map(getUserRoom);
    socketServer.to(getPactRoom(audience.pactId)).except(hiddenRooms).emit<string>(name, payload);
  };
  // The adapter changes this instance's sockets only after its NOTIFY has completed, which a later
  // event can overtake. `.local` changes them at once.
  function selectUserSockets(userId: string): ReturnType<SocketServer['in']>[] {
    const sockets = socketServer.in(getUserRoom(userId));
    return [sockets.local, sockets];
  }
  return {
    publish,
    publishContentExcept,
    async publishContent({ pactId, authorIds }, name, payload) {
      const hiddenUserIds = await listHiddenUserIds(pool, authorIds);
      publishContentExcept({ pactId, hiddenUserIds }, name, payload);
    },
    publishPactUpdate(pactId, userIds) {
      publish({ pactId, userIds }, 'pact:update', { pactId });
    },
    subscribeToPact(userId, pactId) {
      for (const sockets of selectUserSockets(userId)) sockets.socketsJoin(getPactRoom(pactId));
    },
    unsubscribeFromPact(userId, pactId) {
      for (const sockets of selectUserSockets(userId)) sockets.socketsLeave(getPactRoom(pactId));
    },
    disconnectSession(sessionId) {
      socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },
    disconnectUser(userId) {
      socketServer.in(getUserRoom(userId)).disconnectSockets(true);
    },
  };
}
