import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runCommand } from '@fanlight/server/src/cli/runCommand.js';
import { systemClock } from '@fanlight/server/src/clock.js';
import { readConfig } from '@fanlight/server/src/config.js';
import { createServer } from '@fanlight/server/src/createServer.js';
import { migrateDatabase } from '@fanlight/server/src/db/migrations.js';
import { createPool } from '@fanlight/server/src/db/pool.js';
import { createLogger } from '@fanlight/server/src/logger.js';
import { generateToken } from '@fanlight/server/src/secrets.js';
import cors from 'cors';
import { DEMO_PASSWORD, getDemoEmail, TEST_LOGINS } from '../seed/demoPeople.js';
import { seedDemoBuilding } from '../seed/seedDemoBuilding.js';
import { DEFAULT_DATABASE_URL, ensureDatabaseExists, hasNoTables } from './developmentDatabase.js';
import { createStandInPaymentGateway } from './standInPaymentGateway.js';

const WORKSPACE_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

function startExpo(apiPort) {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCliPath, 'start', '--port', PREVIEW_PORT], {
    cwd: WORKSPACE_DIRECTORY,
    stdio: 'inherit',
    env: {
      // Expo needs no account and no internet connection to serve the app.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}

function printInstructions(apiPort) {
  console.log(
    `\nFanlight is running.\n\n  Preview  http://localhost:${PREVIEW_PORT}\n  API      http://localhost:${apiPort}`,
  );
  console.log(`\nDemo building logins (password: ${DEMO_PASSWORD})\n`);
  for (const { personKey, description } of TEST_LOGINS) {
    console.log(`  ${getDemoEmail(personKey).padEnd(20)} ${description}`);
  }
  console.log();
}

await runCommand(async () => {
  const config = readConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    // A new secret signs no one out, because refresh tokens do not depend on it.
    JWT_SECRET: generateToken(),
    UPLOAD_DIRECTORY: path.join(WORKSPACE_DIRECTORY, 'uploads'),
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const logger = createLogger(config.logLevel);

  await ensureDatabaseExists(config.databaseUrl);
  const isNewDatabase = await hasNoTables(config.databaseUrl);
  await migrateDatabase(config.databaseUrl, logger);
  if (isNewDatabase) {
    console.log('Creating the demo building…');
    await seedDemoBuilding({ config, now: systemClock.now() });
  }

  const pool = createPool(config.databaseUrl, logger);
  const paymentGateway = createStandInPaymentGateway();
  // The browser preview is served from another port than the API.
  const server = createServer({
    config,
    pool,
    clock: systemClock,
    logger,
    paymentGateway,
    middleware: [cors()],
  });
  await server.startJobs();
  const apiPort = await server.listen();

  printInstructions(apiPort);
  const expo = startExpo(apiPort);
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.once(signal, () => expo.kill(signal)));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  await pool.end();
  process.exitCode = exitCode ?? 0;
});
