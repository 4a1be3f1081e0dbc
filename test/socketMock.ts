import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

import type { Schemas } from '@/shared/api/types';

type SocketEvents = Schemas['SocketEvents'];

const ANY_EVENT = Symbol('any event');

/** The sockets that the app has opened and not yet disconnected. */
export const openSockets = new Set<FakeSocket>();

class FakeSocket extends EventEmitter {
  active = true;

  constructor(readonly options: object) {
    super();
  }

  onAny(listener: (eventName: string, payload: unknown) => void) {
    return this.on(ANY_EVENT, listener);
  }

  override off() {
    return this.removeAllListeners();
  }

  connect() {
    openSockets.add(this);
    return this;
  }

  disconnect() {
    openSockets.delete(this);
    return this;
  }
}

/** Replaces socket.io-client's `io`; see jest.setup.ts. */
export function io(_url: string, options: object): FakeSocket {
  return new FakeSocket(options).connect();
}

/** Delivers a server event to the app. */
export async function emitSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  payload: SocketEvents[Name],
): Promise<void> {
  if (openSockets.size === 0) throw new Error(`No socket is open to receive ${name}.`);
  await act(async () => openSockets.forEach((socket) => socket.emit(ANY_EVENT, name, payload)));
}

/** Reports an established connection, as Socket.IO does after each reconnection. */
export async function emitSocketConnect(): Promise<void> {
  await act(async () => openSockets.forEach((socket) => socket.emit('connect')));
}
