import { once } from 'node:events';
import { runCommand } from './cli/runCommand.js';
import { systemClock } from './clock.js';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { createPool } from './db/pool.js';
import { createUnitAccountGateway } from './domains/payments/unitAccountGateway.js';
import { createLogger } from './logger.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  await assertDatabaseMigrated(config.databaseUrl, logger);

  const pool = createPool(config.databaseUrl, logger);
  const paymentGateway = createUnitAccountGateway();
  const server = createServer({ config, pool, clock: systemClock, logger, paymentGateway });
  await server.startJobs();
  const port = await server.listen();
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ host: config.host, port }, 'listening');

  await shutdownSignal;
  logger.info('shutting down');
  await server.close();
  await pool.end();
});
