import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { createTestDatabase, type TestDatabase } from './database';
import { launchPhone, type Phone, type PhoneOptions } from './phone';
import { createTestClock, type TestClock } from './testClock';
import { startTestServer, type TestServer } from './testServer';
import { startWebServer } from './webServer';

const SERVER_START_TIMEOUT_MS = 120_000;

type WorkerFixtures = { database: TestDatabase; workerServer: TestServer; webUrl: string };

type TestFixtures = {
  /** This worker's dev server, reset before the test. */
  server: TestServer;
  clock: TestClock;
  /** Opens the app with storage of its own. An uncaught error in the page fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
};

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  database: [
    async ({}, use) => {
      const database = await createTestDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  workerServer: [
    async ({ database }, use) => {
      const server = await startTestServer(database);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  webUrl: [
    async ({}, use) => {
      const webServer = await startWebServer();
      await use(webServer.url);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, use, testInfo) {
    await workerServer.resetState();
    await use(workerServer);
    const output = workerServer.drainOutput();
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), output);
    }
  },

  clock: ({ server, browser }, use) => use(createTestClock(server, browser)),

  async openPhone({ browser, server, webUrl }, use) {
    const phones: Phone[] = [];
    const pageErrors: Error[] = [];
    const onPageError = (error: Error) => pageErrors.push(error);
    await use(async (options = {}) => {
      const phone = await launchPhone({ browser, server, webUrl, onPageError }, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
