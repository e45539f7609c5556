import { cp, rm } from 'node:fs/promises';
import { createDemoClient } from '@fanlight/dev/seed/demoClient.js';
import { DEMO_PASSWORD, getDemoEmail } from '@fanlight/dev/seed/demoPeople.js';
import { createStandInPaymentGateway } from '@fanlight/dev/server/standInPaymentGateway.js';
import { createServer } from '@fanlight/server/src/createServer.js';
import { createPool } from '@fanlight/server/src/db/pool.js';
import { createLogger } from '@fanlight/server/src/logger.js';
import {
  createMigratedDatabase,
  createTestDatabase,
  dropTestDatabase,
} from '@fanlight/server/test/testDatabase.js';
import { test as baseTest, expect } from '@playwright/test';
import { static as serveStatic } from 'express';
import { signIn } from './actions.js';
import { buildServerConfig, PREVIEW_DIRECTORY, UPLOAD_DIRECTORY } from './environment.js';
import { createTestClock } from './testClock.js';

export { expect };

const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

export const test = baseTest.extend({
  /** Set it to false with `test.use` to start from a migrated, empty database. */
  hasDemoData: [true, { option: true }],

  /** A real server on the test's own database: `{ url, context, clock, requestAs, uploadIllustration }`. */
  async backend({ hasDemoData }, provideFixture, testInfo) {
    const databaseUrl = await (hasDemoData
      ? createTestDatabase(process.env.DEMO_TEMPLATE_URL)
      : createMigratedDatabase());
    // A copy, because deleting an account deletes its photo files.
    const uploadDirectory = testInfo.outputPath('uploads');
    await cp(UPLOAD_DIRECTORY, uploadDirectory, { recursive: true });
    const logger = createLogger('error');
    const pool = createPool(databaseUrl, logger);
    const clock = createTestClock();
    const server = createServer({
      config: buildServerConfig(databaseUrl, uploadDirectory),
      pool,
      clock,
      logger,
      paymentGateway: createStandInPaymentGateway(),
      middleware: [serveStatic(PREVIEW_DIRECTORY)],
    });
    const url = `http://127.0.0.1:${await server.listen()}`;
    await server.startJobs();

    await provideFixture({ url, clock, context: server.context, ...createDemoClient(server.context, url) });

    await server.close();
    await pool.end();
    await dropTestDatabase(databaseUrl);
    await rm(uploadDirectory, { recursive: true });
  },

  /** `openApp(personKey?, { previewFlags? })` opens the app as a new phone, signed in if a person is named. */
  async openApp({ browser, backend }, provideFixture) {
    const browserContexts = [];
    const uncaughtErrors = [];

    await provideFixture(async (personKey, { previewFlags = [] } = {}) => {
      const browserContext = await browser.newContext();
      browserContexts.push(browserContext);
      await backend.clock.attachBrowser(browserContext);
      const page = await browserContext.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      const devtools = await browserContext.newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(`${backend.url}/?${previewFlags.join('&')}`);
      if (personKey) {
        await signIn(page, { email: getDemoEmail(personKey), password: DEMO_PASSWORD });
      }
      return page;
    });

    await Promise.all(browserContexts.map((browserContext) => browserContext.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
