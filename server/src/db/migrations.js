import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SetupError } from '../config.js';
import { createJobLogger } from '../jobs/jobLogger.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function runSqlMigrations(databaseUrl, logger, { dryRun }) {
  return runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    dryRun,
    log: (message) => logger.debug(message),
  });
}

/** Applies pending migrations, the job queue's included. Returns the names of the applied SQL files. */
export async function migrateDatabase(databaseUrl, logger) {
  const migrations = await runSqlMigrations(databaseUrl, logger, { dryRun: false });
  await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  return migrations.map((migration) => migration.name);
}

export async function assertDatabaseMigrated(databaseUrl, logger) {
  const { length: pendingCount } = await runSqlMigrations(databaseUrl, logger, { dryRun: true });
  if (pendingCount > 0) {
    throw new SetupError(`The database has ${pendingCount} pending migrations. Run \`npm run migrate\`.`);
  }
}
