import { parseArgs } from 'node:util';
import { ONE_TIME_CODE_LIFETIME_HOURS } from '@fanlight/contracts/accounts';
import { invitationSchema } from '@fanlight/contracts/users';
import { systemClock } from '../clock.js';
import { readDatabaseUrl, SetupError } from '../config.js';
import { assertDatabaseMigrated } from '../db/migrations.js';
import { createPool, waitForIdlePool } from '../db/pool.js';
import { createOrRecoverManager } from '../domains/users/invitationService.js';
import { createLogger } from '../logger.js';
import { createRealtime } from '../realtime/createRealtime.js';
import { createSocketServer } from '../realtime/socketServer.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run create-manager -- --email EMAIL --name "FULL NAME"';
const OPTIONS = { email: { type: 'string' }, name: { type: 'string' } };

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
  await assertDatabaseMigrated(databaseUrl, logger);

  const pool = createPool(databaseUrl, logger);
  // This process accepts no sockets. Its adapter tells the running servers to close those of revoked sessions.
  const { io, adapterConnection } = createSocketServer({ pool, logger });
  await adapterConnection;
  const context = { pool, clock: systemClock, realtime: createRealtime(io) };
  const { code } = await createOrRecoverManager(context, { email, name });
  io.sockets.adapter.close();
  await waitForIdlePool(pool);
  await pool.end();

  console.log(`${name} (${email}) is a manager.`);
  console.log('In the app, choose "Use a one-time code" and enter this code to set a password.');
  console.log(`It works once and expires in ${ONE_TIME_CODE_LIFETIME_HOURS} hours:`);
  console.log(code);
});
