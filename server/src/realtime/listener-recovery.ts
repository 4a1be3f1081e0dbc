import type { Pool, PoolClient } from 'pg';
import type { Server } from 'socket.io';
import { onListenerClient } from '../db/listeners.js';

/**
 * The adapter never releases a LISTEN client that it has lost, or that is still starting when it
 * closes. If an outage interrupts the LISTEN statement, it also reconnects twice, and would deliver
 * each event twice. This keeps at most one client, and none after the returned function is called.
 */
export function releaseStaleListeners(pool: Pool): () => void {
  let listener: PoolClient | null = null;
  let isClosed = false;
  // The adapter reconnects on the end event.
  const releaseListener = (): void => listener?.removeAllListeners('end').release(true);
  pool.on('release', (_error, client) => {
    if (client === listener) listener = null;
  });
  onListenerClient(pool, (client) => {
    releaseListener();
    listener = client.once('end', releaseListener);
    if (isClosed) releaseListener();
  });
  return () => {
    isClosed = true;
    releaseListener();
  };
}

/**
 * While its LISTEN connection is down, an instance misses events, removals and sign-outs. Once it
 * listens again, it closes its sockets: each app then reconnects to its present rooms and refetches.
 */
export function closeSocketsAfterOutage(pool: Pool, socketServer: Server): void {
  let isReconnection = false;
  function closeSockets(): void {
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  }
  onListenerClient(pool, (client) => {
    // The client drains when the adapter's LISTEN statement has completed.
    if (isReconnection) client.once('drain', closeSockets);
    isReconnection = true;
  });
}
