import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { createLogger } from '../logger.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const appliedNames = await migrateDatabase(readDatabaseUrl(process.env), createLogger('warn'));
  appliedNames.forEach((name) => console.log(`Applied ${name}`));
  console.log('The database is up to date.');
});
