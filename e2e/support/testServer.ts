import type { QueryResultRow } from 'pg';

import { startDevServer, stopDevServer } from '../../scripts/devServerProcess';
import { createApiClient, type ApiClient } from './apiClient';
import type { TestDatabase } from './database';
import { restoreSnapshot, takeSnapshot, type DatabaseSnapshot } from './databaseSnapshot';
import { findFreePort, getLoopbackUrl } from './ports';

/** Every test starts on Tuesday 19 January 2027 at 06:52 in DEFAULT_TIME_ZONE. */
export const START_INSTANT = '2027-01-19T06:52:00-05:00';
export const DEFAULT_TIME_ZONE = 'America/New_York';

export type ClockState = { now: string; offsetMs: number };
type InboxMessage = { to: string; subject: string; text: string; code: string | null };

export type TestServer = {
  port: number;
  url: string;
  /** A client without a session, for public and /dev routes. */
  api: ApiClient;
  /** Empties all data and sets the clock to START_INSTANT. */
  resetState(): Promise<void>;
  /** Replaces all data with the demo accounts and their history up to START_INSTANT. */
  seedDemo(): Promise<void>;
  /** Returns the messages sent to `email`, newest first. */
  readInbox(email: string): Promise<InboxMessage[]>;
  queryDatabase<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Returns what the server printed since the previous call. */
  drainOutput(): string;
  stop(): Promise<void>;
};

export async function startTestServer(database: TestDatabase): Promise<TestServer> {
  const port = await findFreePort();
  const url = getLoopbackUrl(port);
  const api = createApiClient(url);
  const outputChunks: string[] = [];
  let demoSnapshot: DatabaseSnapshot | undefined;

  const serverProcess = await startDevServer(
    { DATABASE_URL: database.url, PORT: String(port), PUBLIC_URL: url, SEED_DEMO: 'false' },
    (text) => outputChunks.push(text),
  ).catch((error: Error) => {
    throw new Error(`${error.message}\n${outputChunks.join('')}`);
  });

  async function resetState(): Promise<void> {
    await api.post('/dev/reset');
    await api.post('/dev/clock', { now: new Date(START_INSTANT).toISOString() });
  }

  return {
    port,
    url,
    api,
    resetState,
    async seedDemo() {
      await resetState();
      if (demoSnapshot) return restoreSnapshot(database.client, demoSnapshot);
      await api.post('/dev/demo', { timeZone: DEFAULT_TIME_ZONE });
      demoSnapshot = await takeSnapshot(database.client);
    },
    async readInbox(email) {
      const path = `/dev/inbox?to=${encodeURIComponent(email)}`;
      return (await api.get<{ messages: InboxMessage[] }>(path)).messages;
    },
    queryDatabase: async (sql, values) => (await database.client.query(sql, values)).rows,
    drainOutput: () => outputChunks.splice(0).join(''),
    stop: () => stopDevServer(serverProcess),
  };
}
