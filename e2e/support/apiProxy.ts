import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { getLoopbackUrl, listenOnFreePort } from './ports';

type ApiProxy = { url: string; setReachable(isReachable: boolean): void; stop(): void };

/**
 * A TCP proxy between one phone and the API. Cutting it drops HTTP and WebSocket connections alike
 * while the page stays reloadable, which Playwright's offline mode does not allow.
 */
export async function startApiProxy(apiPort: number): Promise<ApiProxy> {
  const clientSockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer((clientSocket) => {
    if (!isReachable) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    pipeline(clientSocket, connect(apiPort, '127.0.0.1'), clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });

  function setReachable(value: boolean): void {
    isReachable = value;
    if (!isReachable) clientSockets.forEach((clientSocket) => clientSocket.destroy());
  }

  return {
    url: getLoopbackUrl(await listenOnFreePort(server)),
    setReachable,
    stop() {
      setReachable(false);
      server.close();
    },
  };
}
