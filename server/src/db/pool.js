import { setTimeout as waitForDelay } from 'node:timers/promises';
import { Pool } from 'pg';

const MAX_CONNECTION_COUNT = 16;
// Enough for Home's parallel queries, so a request after a quiet period neither connects nor prepares again.
const MIN_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// PostgreSQL cancels a slow statement. The client's own timeout covers a database that does not respond at all.
const STATEMENT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 12_000;
// Releases the row locks of a process whose host vanished without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
// The default page cost describes a spinning disk, and makes the planner scan small tables once for each row.
// JIT compilation and starting parallel workers each take longer than the statements that they would speed up.
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0';
const IDLE_POLL_INTERVAL_MS = 20;

export function createPool(databaseUrl, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    min: MIN_CONNECTION_COUNT,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // An `error` event with no listener exits the process. The pool reports idle clients only,
  // so each client also needs a listener for the time that it is checked out.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Resolves once no client is checked out or waited for, or after QUERY_TIMEOUT_MS. */
export async function waitForIdlePool(pool) {
  const timeoutSignal = AbortSignal.timeout(QUERY_TIMEOUT_MS);
  while ((pool.totalCount > pool.idleCount || pool.waitingCount > 0) && !timeoutSignal.aborted) {
    await waitForDelay(IDLE_POLL_INTERVAL_MS);
  }
}
