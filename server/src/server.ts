import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerOptions } from 'socket.io';
import type { Dependencies } from './dependencies.js';
import { acceptConnections } from './realtime/connections.js';

const IDLE_CONNECTION_POLL_MS = 50;

interface RunningServer {
  port: number;
  /** Stops accepting connections, finishes the requests in flight and closes the pool. */
  stop: () => Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  requestListener: RequestListener,
  socketOptions: Partial<ServerOptions> = {},
): Promise<RunningServer> {
  const { config, pool, socketServer } = dependencies;
  const httpServer = createServer(requestListener);
  acceptConnections(dependencies);
  socketServer.attach(httpServer, socketOptions);
  await once(httpServer.listen(config.PORT), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      // A keep-alive connection that was busy at close() would otherwise stay open afterwards.
      const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      await socketServer.close();
      clearInterval(timer);
      await pool.end();
    },
  };
}
