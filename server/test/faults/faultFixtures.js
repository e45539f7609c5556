import { randomUUID } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { beforeEach, expect, onTestFinished, vi } from 'vitest';
import { connectSocket } from '../socketFixtures.js';
import { createApiClient, getContext, setClock, setUpTestServer } from '../testServer.js';
import { spawnServerProcess } from './serverProcess.js';

const TEST_TIMEOUT_MS = 120_000;
const POLL_OPTIONS = { interval: 25, timeout: 60_000 };

export const ADAPTER_RECONNECTED = 'socket adapter reconnected';

/** The in-process test server only arranges and reads data. Faults hit child processes on the same database. */
export function setUpFaultTests() {
  vi.setConfig({ testTimeout: TEST_TIMEOUT_MS });
  setUpTestServer();
  // The production entry reads the system clock.
  beforeEach(() => setClock(new Date()));
}

export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, POLL_OPTIONS);
}

/** Starts a production server on the test's database. It is killed when the test ends. */
export async function startServerProcess({ databaseUrl = getContext().config.databaseUrl } = {}) {
  const { config, pool } = getContext();
  const applicationName = `fanlight-test-${randomUUID()}`;
  const serverProcess = await spawnServerProcess({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: config.jwtSecret,
    UPLOAD_DIRECTORY: config.uploadDirectory,
    PGAPPNAME: applicationName,
  });
  onTestFinished(() => serverProcess.kill('SIGKILL'));

  return {
    ...serverProcess,
    createClient: (user) => createApiClient(user?.getAccessToken, serverProcess.url),
    connectSocket: (user) => connectSocket(user, serverProcess.url),
    terminateConnections: () =>
      pool.query(
        `SELECT pg_terminate_backend(pid)
         FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1`,
        [applicationName],
      ),
  };
}

/** Blocks writes to `tableName`, which holds a transaction of the server open at a known statement. */
export async function lockTable(tableName) {
  const { pool } = getContext();
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${escapeIdentifier(tableName)} IN SHARE MODE`);

  return {
    unlockTable: () => client.query('ROLLBACK'),
    /** Resolves to the process id of the blocked connection. */
    waitForBlockedWrite: () =>
      waitUntil(async () => {
        const { rows } = await pool.query(
          `SELECT pid
           FROM pg_locks
           JOIN pg_stat_activity USING (pid)
           WHERE datname = current_database() AND backend_type = 'client backend'
             AND relation = $1::regclass AND NOT granted`,
          [tableName],
        );
        expect(rows).not.toEqual([]);
        return rows[0].pid;
      }),
  };
}

export async function listStoredIds(tableName) {
  const { rows } = await getContext().pool.query(`SELECT id FROM ${escapeIdentifier(tableName)}`);
  return rows.map((row) => row.id);
}
