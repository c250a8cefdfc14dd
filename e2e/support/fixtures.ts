import { expect, test as base } from '@playwright/test';

import type { PushPermission } from '@/services/types';

import { AppDriver } from './AppDriver';
import { collectConsoleProblems } from './consoleProblems';
import { DEFAULT_NOW, DevServer } from './DevServer';
import { type ServerProcess, startServerProcess } from './serverProcess';

interface TestFixtures {
  /** Option: starts from the demo course instead of an empty database. */
  hasDemoData: boolean;
  /** Option: the instant on the server's clock when the test starts. */
  now: string;
  /** Option: the phone's notification permission. */
  pushPermission: PushPermission;
  server: DevServer;
  app: AppDriver;
}

export const test = base.extend<TestFixtures, { serverProcess: ServerProcess }>({
  hasDemoData: [false, { option: true }],
  now: [DEFAULT_NOW, { option: true }],
  pushPermission: ['granted', { option: true }],
  baseURL: process.env.E2E_APP_URL,

  serverProcess: [
    async ({}, use) => {
      const serverProcess = await startServerProcess();
      await use(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: async ({ serverProcess, hasDemoData, now }, use, testInfo) => {
    const server = new DevServer(serverProcess.url);
    await server.reset({ demo: hasDemoData, now });
    serverProcess.takeLog();
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: serverProcess.takeLog() });
    }
  },

  app: [
    async ({ page, server, pushPermission }, use) => {
      await page.addInitScript(
        (overrides) => {
          globalThis.classtallyOverrides = overrides;
        },
        { apiBaseUrl: server.url, pushPermission },
      );
      const consoleProblems = collectConsoleProblems(page);
      await use(new AppDriver(page));
      expect(consoleProblems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
