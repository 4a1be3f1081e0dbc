import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { server } from './server.js';

/** Connects for the current test and records every event. Rejects if the handshake is refused. */
export async function connectSocket(user: { token?: unknown }, url = server.url) {
  const options = { auth: { token: user.token }, transports: ['websocket'], reconnection: false };
  const socket = io(url, { ...options, forceNew: true });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
    // A handshake that breaks the transport gets no connect_error.
    socket.io.on('close', (reason) => reason.startsWith('transport') && reject(new Error(reason)));
  });

  const listPayloads = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    events,
    listPayloads,
    /** Waits for an event whose payload has the properties of `expected`. */
    waitForEvent: (name: string, expected: object = {}) =>
      expect.poll(() => listPayloads(name)).toContainEqual(expect.objectContaining(expected)),
  };
}
