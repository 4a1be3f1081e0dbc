import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerOptions } from 'socket.io';
import type { Dependencies } from './dependencies.js';
import { acceptConnections } from './realtime/connections.js';

const IDLE_CONNECTION_POLL_MS = 50;

/** Above the usual 60 seconds of a reverse proxy, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Stops accepting connections, finishes the requests in flight and `pendingWork`, and closes the pool. */
  stop: (pendingWork?: Promise<void>) => Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  requestListener: RequestListener,
  socketOptions: Partial<ServerOptions> = {},
): Promise<RunningServer> {
  const { config, pool, socketServer } = dependencies;
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
  acceptConnections(dependencies);
  socketServer.attach(httpServer, socketOptions);
  await once(httpServer.listen(config.PORT), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop(pendingWork) {
      // A keep-alive connection that was busy at close() ends after its next response, or once idle.
      httpServer.prependListener('request', (_request, response) => {
        response.setHeader('Connection', 'close');
      });
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      await Promise.all([socketServer.close(), pendingWork]);
      clearInterval(timer);
      await pool.end();
    },
  };
}
