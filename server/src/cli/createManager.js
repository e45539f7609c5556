import { parseArgs } from 'node:util';
import { ONE_TIME_CODE_LIFETIME_HOURS } from '@fanlight/contracts/accounts';
import { invitationSchema } from '@fanlight/contracts/users';
import { systemClock } from '../clock.js';
import { readDatabaseUrl, SetupError } from '../config.js';
import { countPendingMigrations } from '../db/migrations.js';
import { createPool } from '../db/pool.js';
import { createOrRecoverManager } from '../domains/users/invitationService.js';
import { createLogger } from '../logger.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run create-manager -- --email EMAIL --name "FULL NAME"';
const OPTIONS = { email: { type: 'string' }, name: { type: 'string' } };
// This process holds no sockets. A server refuses a revoked session at its next request, event or handshake.
const NO_OP_REALTIME = { disconnectSessions() {} };

function readArguments() {
  try {
    return invitationSchema.validateSync({ ...parseArgs({ options: OPTIONS }).values });
  } catch (error) {
    const reason = error.path ? `--${error.path} is missing or invalid.` : error.message;
    throw new SetupError(`${reason}\n${USAGE}`);
  }
}

await runCommand(async () => {
  const { email, name } = readArguments();
  const databaseUrl = readDatabaseUrl(process.env);
  const logger = createLogger('warn', process.stderr);
  const pendingCount = await countPendingMigrations(databaseUrl, logger);
  if (pendingCount > 0) {
    throw new SetupError(`The database has ${pendingCount} pending migrations. Run \`npm run migrate\`.`);
  }

  const pool = createPool(databaseUrl, logger);
  const context = { pool, clock: systemClock, realtime: NO_OP_REALTIME };
  const { code } = await createOrRecoverManager(context, { email, name });
  await pool.end();

  console.log(`${name} (${email}) is a manager.`);
  console.log('In the app, choose "Use a one-time code" and enter this code to set a password.');
  console.log(`It works once and expires in ${ONE_TIME_CODE_LIFETIME_HOURS} hours:`);
  console.log(code);
});
