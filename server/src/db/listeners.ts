import type { EventEmitter } from 'node:events';
import type { Pool, PoolClient } from 'pg';

/** Calls `callback` with each client that a library takes from `pool` to LISTEN on. */
export function onListenerClient(pool: Pool, callback: (client: PoolClient) => void): void {
  pool.on('connect', (client) => {
    // pg's types list only its own events.
    (client as EventEmitter).on('newListener', (eventName: string) => {
      if (eventName === 'notification') callback(client);
    });
  });
}

/**
 * A client that only listens sends nothing, so it would never notice that the server has stopped
 * answering. Destroying its socket makes its library reconnect.
 */
export function startHeartbeat(client: PoolClient, intervalMs: number): void {
  const { stream } = client.connection;
  const timer = setTimeout(() => {
    client.query('SELECT 1').then(
      () => timer.refresh(),
      () => stream.destroy(),
    );
  }, intervalMs);
  stream.once('close', () => clearTimeout(timer));
}
