import { createServer } from 'node:http';

import express from 'express';

import { getLoopbackUrl, listenOnFreePort } from './ports';

type WebServer = { url: string; stop(): void };

/** Serves the exported browser preview as a single-page app. */
export async function startWebServer(): Promise<WebServer> {
  const buildDirectory = process.env.E2E_BUILD_DIRECTORY;
  if (!buildDirectory) throw new Error('E2E_BUILD_DIRECTORY is unset: global setup did not run.');

  const app = express()
    .use(express.static(buildDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: buildDirectory }));
  const server = createServer(app);
  return { url: getLoopbackUrl(await listenOnFreePort(server)), stop: () => server.close() };
}
