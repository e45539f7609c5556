import { Pool } from 'pg';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl, logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });

  // An `error` event with no listener exits the process. The pool reports idle clients only,
  // so each client also needs a listener for the time that it is checked out.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
