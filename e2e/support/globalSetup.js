import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { seedDemoBuilding } from '@fanlight/dev/seed/seedDemoBuilding.js';
import { createMigratedDatabase, dropTestDatabase } from '@fanlight/server/test/testDatabase.js';
import { buildServerConfig, PREVIEW_DIRECTORY, START_TIME, UPLOAD_DIRECTORY } from './environment.js';

function exportBrowserPreview() {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return promisify(execFile)(process.execPath, [expoCliPath, 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.dirname(PREVIEW_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Builds the preview and seeds one template database, which each test copies. */
export default async function prepareTestRun() {
  await exportBrowserPreview();
  const templateUrl = await createMigratedDatabase();
  await seedDemoBuilding({ config: buildServerConfig(templateUrl), now: START_TIME });
  process.env.DEMO_TEMPLATE_URL = templateUrl;

  return async () => {
    await dropTestDatabase(templateUrl);
    await rm(UPLOAD_DIRECTORY, { recursive: true, force: true });
  };
}
