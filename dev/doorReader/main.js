// A door reader simulator. It reads one payload a line from standard input, as a USB QR scanner types it.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { runCommand } from '@fanlight/server/src/cli/runCommand.js';
import { systemClock } from '@fanlight/server/src/clock.js';
import { SetupError } from '@fanlight/server/src/config.js';
import { DEMO_PASSWORD, getDemoEmail } from '../seed/demoPeople.js';
import { sendApiRequest } from './apiRequest.js';
import { createOnlineVerifier, createSyncedVerifier } from './verifiers.js';

const SYNC_INTERVAL_MS = 60_000;
const USAGE = 'Usage: npm run door-reader -- [--synced] [--url API_URL] [--token READER_TOKEN]';
const OPTIONS = {
  synced: { type: 'boolean', default: false },
  url: { type: 'string', default: 'http://localhost:4000' },
  token: { type: 'string' },
};

function readOptions() {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch (error) {
    throw new SetupError(`${error.message}\n${USAGE}`);
  }
}

async function enrollInDemoBuilding(serverUrl) {
  const credentials = { email: getDemoEmail('dana'), password: DEMO_PASSWORD };
  const { accessToken } = await sendApiRequest({ serverUrl }, '/auth/login', credentials);
  const { token } = await sendApiRequest({ serverUrl, token: accessToken }, '/readers', {
    name: 'Simulator',
  });
  console.log(`Enrolled a reader in the demo building. Reuse it with --token ${token}`);
  return token;
}

async function startSyncedVerifier(connection) {
  const verifier = createSyncedVerifier(connection, systemClock);
  await verifier.syncCards();
  const logSyncFailure = (error) => console.warn(`Sync failed: ${error.message}`);
  setInterval(() => verifier.syncCards().catch(logSyncFailure), SYNC_INTERVAL_MS).unref();
  return verifier;
}

await runCommand(async () => {
  const options = readOptions();
  const connection = {
    serverUrl: options.url,
    token: options.token ?? (await enrollInDemoBuilding(options.url)),
  };
  const verifier = options.synced ? await startSyncedVerifier(connection) : createOnlineVerifier(connection);

  console.log('Scan or paste a key card payload. Ctrl+D exits.');
  for await (const line of createInterface({ input: process.stdin })) {
    const { granted, reason } = await verifier.verifyPayload(line.trim());
    console.log(granted ? 'GRANTED' : `REFUSED ${reason}`);
  }
});
