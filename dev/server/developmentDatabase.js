import { SetupError } from '@fanlight/server/src/config.js';
import { Client, escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fanlight_dev';
const UNKNOWN_DATABASE = '3D000';

async function runStatement(databaseUrl, text) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    const url = new URL(databaseUrl);
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    await runStatement(
      url.href,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Omits the password. A URL that cannot be parsed is not printed, because its password cannot be located. */
function describeConnection(databaseUrl) {
  if (!URL.canParse(databaseUrl)) {
    return 'DATABASE_URL (percent-encode any / # or ? in its password)';
  }
  const { username, host, pathname } = new URL(databaseUrl);
  return `${username}@${host}${pathname}`;
}

export async function ensureDatabaseExists(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new SetupError(
      `Cannot open PostgreSQL at ${describeConnection(databaseUrl)}: ${error.message || error.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL to a role that can create databases:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/fanlight_dev npm run dev',
    );
  }
}

export async function hasNoTables(databaseUrl) {
  const { rowCount } = await runStatement(
    databaseUrl,
    `SELECT 1 FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  return rowCount === 0;
}
