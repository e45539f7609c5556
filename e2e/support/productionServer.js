import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { generateToken } from '@fanlight/server/src/secrets.js';
import { spawnServerProcess } from '@fanlight/server/test/faults/serverProcess.js';
import { createTestDatabase, dropTestDatabase } from '@fanlight/server/test/testDatabase.js';
import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_DIRECTORY } from './environment.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PREVIEW_PATH_PATTERN = /^\/($|_expo\/|assets\/)/;

/** The production server has no static files, and the preview expects the API on its own origin. */
function servePreviewFiles(browserContext) {
  return browserContext.route(
    (url) => PREVIEW_PATH_PATTERN.test(url.pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, filePath) });
    },
  );
}

export const test = baseTest.extend({
  /** The production commands on an empty database and the system clock: `{ runScript, startServer, openApp }`. */
  async deployment({ browser }, provideFixture, testInfo) {
    const environment = {
      DATABASE_URL: await createTestDatabase(),
      JWT_SECRET: generateToken(),
      UPLOAD_DIRECTORY: testInfo.outputPath('uploads'),
    };
    const browserContexts = [];
    const uncaughtErrors = [];
    let server = null;

    await provideFixture({
      /** Resolves to the last line of the script's output. */
      async runScript(name, scriptArguments = []) {
        const { stdout } = await promisify(execFile)('npm', ['run', name, '--', ...scriptArguments], {
          cwd: PROJECT_DIRECTORY,
          env: { ...process.env, ...environment },
        });
        return stdout.trimEnd().split('\n').at(-1);
      },

      async startServer() {
        server = await spawnServerProcess(environment);
      },

      async openApp() {
        const browserContext = await browser.newContext({
          // Chromium treats a page that Playwright fulfills as a public site, and the API is on loopback.
          permissions: ['clipboard-write', 'local-network-access'],
        });
        browserContexts.push(browserContext);
        await servePreviewFiles(browserContext);
        const page = await browserContext.newPage();
        page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
        await page.goto(server.url);
        return page;
      },
    });

    await Promise.all(browserContexts.map((browserContext) => browserContext.close()));
    await server?.kill('SIGTERM');
    await dropTestDatabase(environment.DATABASE_URL);
    expect(uncaughtErrors).toEqual([]);
  },
});
